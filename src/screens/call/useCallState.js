import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { formatTimer } from '@i18n/format';

/** The named fields of a call's state. The rest changes twice a second, and draws nothing again. */
export const useCallState = (call, ...fields) =>
  useStore(
    call.store,
    useShallow(state => Object.fromEntries(fields.map(field => [field, state[field]]))),
  );

export const useTalkTime = call => useStore(call.store, ({ talkedMs }) => formatTimer(talkedMs));
