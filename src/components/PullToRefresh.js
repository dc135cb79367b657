import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { COLORS } from '@theme';

/** A `refreshControl` that spins for the patient's own pull only, not for background fetches. */
export default function PullToRefresh({ onRefresh, ...props }) {
  const [isPulled, setPulled] = useState(false);

  function refresh() {
    setPulled(true);
    onRefresh().finally(() => setPulled(false));
  }

  return (
    <RefreshControl
      refreshing={isPulled}
      onRefresh={refresh}
      colors={[COLORS.action]}
      tintColor={COLORS.action}
      {...props}
    />
  );
}
