import { useEffect, useState } from 'react';
import { Image as WebImage } from 'react-native-web';
import { fileSystem, pathOfUri } from './fileSystem.js';

/** An Image that can also show a file:// address of the pretend phone. */
export function Image({ source, ...props }) {
  const fileUri = source?.uri?.startsWith('file://') ? source.uri : null;
  const [uri, setUri] = useState(null);

  useEffect(() => {
    if (!fileUri) return undefined;
    const address = fileSystem
      .read(pathOfUri(fileUri))
      .then(bytes => URL.createObjectURL(new Blob([bytes ?? ''])));
    address.then(setUri);
    return () => void address.then(URL.revokeObjectURL);
  }, [fileUri]);

  return <WebImage source={fileUri ? { uri } : source} {...props} />;
}
