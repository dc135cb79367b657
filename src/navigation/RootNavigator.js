import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'react-native';
import { useIsOutdated } from '@api/service';
import FatalError from '@components/FatalError';
import { hideSplash } from '@device/splash';
import { useReducedMotion } from '@hooks/useReducedMotion';
import { navigationRef, openWaitingScreen } from '@services/navigation/navigator';
import { resumeSession } from '@services/session';
import { useCurrentCall } from '@store/call';
import { useSession } from '@store/session';
import { COLORS } from '@theme';
import { SCREEN_GROUPS } from './screenGroups';

const Stack = createNativeStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: COLORS.action, background: COLORS.page },
};

const selectStage = ({ status, account }) =>
  status === 'signedIn' && !account.hasProfile ? 'settingUp' : status;

function onReady() {
  hideSplash();
  openWaitingScreen();
}

export default function RootNavigator() {
  const stage = useSession(selectStage);
  const isInCall = useCurrentCall(({ isUnderWay }) => isUnderWay);
  const group = useIsOutdated() && !isInCall ? 'outdated' : stage;
  const isStill = useReducedMotion();
  if (stage === 'starting') return null;
  if (stage === 'unreadable') return <FatalError onRetry={resumeSession} />;

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      onReady={onReady}
      onStateChange={openWaitingScreen}
    >
      <StatusBar barStyle="dark-content" />

      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isStill ? 'none' : 'default',
          // iOS 26 would take any drag to the right for Back, also one that moves a photo.
          fullScreenGestureEnabled: false,
        }}
      >
        {SCREEN_GROUPS[group].map(screen => (
          <Stack.Screen key={screen.name} navigationKey={`${group} ${stage}`} {...screen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
