import { useEffect, useState } from 'react';
import { watchAppState } from '@device/appState';
import { askForBluetooth } from '@device/callAudio';
import { hasPermission, requestPermission } from '@device/permissions';
import { useSettings } from '@store/settings';

const readPermissions = () => ({
  camera: hasPermission('camera'),
  microphone: hasPermission('microphone'),
});

async function askInTurn() {
  await requestPermission('camera');
  const canTalk = await requestPermission('microphone');
  // A call can do without a headset, so whatever the answer, this is asked only once.
  if (!canTalk || useSettings.getState().hasAskedForBluetooth) return;
  useSettings.setState({ hasAskedForBluetooth: true });
  await askForBluetooth();
}

/** Asks for the camera and the microphone once, and looks again each time the app comes back. */
export function useCallPermissions() {
  const [granted, setGranted] = useState(readPermissions);
  const [isAsking, setAsking] = useState(true);

  useEffect(() => {
    askInTurn().finally(() => {
      setGranted(readPermissions());
      setAsking(false);
    });
    return watchAppState(state => state === 'active' && setGranted(readPermissions()));
  }, []);

  return { ...granted, isAsking, hasBoth: granted.camera && granted.microphone };
}
