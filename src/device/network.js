import NetInfo from '@react-native-community/netinfo';

// Left on, the library would ask a Google address whether the internet is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Tells `{ connected, type }` now and at each change. Gives the function that stops. */
export const watchNetwork = listener =>
  NetInfo.addEventListener(({ isConnected, type }) =>
    listener({ connected: isConnected !== false, type }),
  );
