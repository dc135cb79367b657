import { useEffect, useState } from 'react';
import { watchAppState } from '@device/appState';
import { hasPermission, requestPermission } from '@device/permissions';

const readPermissions = () => ({
  camera: hasPermission('camera'),
  microphone: hasPermission('microphone'),
});

/** Asks for the camera and the microphone once, and looks again each time the app comes back. */
export function useCallPermissions() {
  const [granted, setGranted] = useState(readPermissions);
  const [isAsking, setAsking] = useState(true);

  useEffect(() => {
    requestPermission('camera')
      .then(() => requestPermission('microphone'))
      .finally(() => {
        setGranted(readPermissions());
        setAsking(false);
      });
    return watchAppState(state => state === 'active' && setGranted(readPermissions()));
  }, []);

  return { ...granted, isAsking, hasBoth: granted.camera && granted.microphone };
}
