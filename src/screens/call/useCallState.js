import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

/** The named fields of a call's state. The rest changes twice a second, and draws nothing again. */
export const useCallState = (call, ...fields) =>
  useStore(
    call.store,
    useShallow(state => Object.fromEntries(fields.map(field => [field, state[field]]))),
  );
