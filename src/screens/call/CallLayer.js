import { NavigationContainerRefContext } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import Cover from '@components/Cover';
import { leaveCallFor } from '@services/call/current';
import { ignoreRing } from '@services/call/ring';
import { navigationRef } from '@services/navigation/navigator';
import { isCallShown, useCurrentCall } from '@store/call';
import { useLocked } from '@store/lock';
import CallBar from './CallBar';
import FloatingCall from './FloatingCall';
import FullCall from './FullCall';
import Ring from './Ring';

// For the parts that the call shares with the app's screens.
const NAVIGATION = { ...navigationRef, navigate: leaveCallFor };

/** Lays the call and its ring over the whole app, lock included. They belong to no screen. */
export default function CallLayer({ children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isLocked = useLocked();
  const current = useCurrentCall();
  const { call, phase, isUnderWay, ringingFor } = current;
  const isShown = isCallShown(current, isLocked);
  const isAside = Boolean(call) && !isShown && (isUnderWay || phase === 'lost');
  const hasBar = isAside && isLocked;
  const insetsBelow = useMemo(() => (hasBar ? { ...insets, top: 0 } : insets), [hasBar, insets]);

  return (
    <NavigationContainerRefContext value={NAVIGATION}>
      <Cover
        label={t('call.ring.title')}
        by={ringingFor && <Ring appointmentId={ringingFor} onIgnore={ignoreRing} />}
      >
        <Cover label={t('call.title')} by={isShown && <FullCall call={call} />}>
          {hasBar && <CallBar call={call} />}
          <SafeAreaInsetsContext value={insetsBelow}>{children}</SafeAreaInsetsContext>
          {isAside && !isLocked && <FloatingCall call={call} />}
        </Cover>
      </Cover>
    </NavigationContainerRefContext>
  );
}
