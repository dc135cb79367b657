import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { SERVER_URL } from '@config';
import { useOnline } from '@store/connection';
import { toneOfSpecialty } from '@theme';
import { Avatar } from './ui';

const LARGEST_SMALL = 72;

/** A portrait's address never changes its picture, so the phone's image cache asks for it once. */
function Photo({ path, size }) {
  const isOnline = useOnline();
  const [hasFailed, setFailed] = useState(false);
  return (
    <Image
      // One that failed is asked for again when the network returns.
      key={hasFailed && isOnline}
      source={{ uri: `${SERVER_URL}/portraits/${path}`, cache: 'force-cache' }}
      onError={() => setFailed(true)}
      style={[StyleSheet.absoluteFill, { borderRadius: size * 0.3 }]}
    />
  );
}

/** The one way that a doctor is pictured. Initials show until a photo covers them. */
export default function Portrait({ doctor: { fullName, specialty, portraitId }, size = 48 }) {
  return (
    <View aria-hidden style={{ width: size }}>
      <Avatar square name={fullName} size={size} tone={toneOfSpecialty(specialty)} />
      {portraitId && <Photo path={portraitId} size={size} />}
      {portraitId && size > LARGEST_SMALL && (
        <Photo path={`${portraitId}?size=large`} size={size} />
      )}
    </View>
  );
}
