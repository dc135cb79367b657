import { mdiFingerprint } from '@mdi/js';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup, ToggleRow } from '@components/ui';
import { hasFingerprint } from '@device/fingerprint';

export default function FingerprintChoice(toggle) {
  const { t } = useTranslation();
  const [hasSensor, setHasSensor] = useState(false);
  useEffect(() => void hasFingerprint().then(setHasSensor), []);
  if (!hasSensor) return null;

  return (
    <RowGroup>
      <ToggleRow
        icon={mdiFingerprint}
        title={t('lock.fingerprint')}
        detail={t('lock.anyFinger')}
        {...toggle}
      />
    </RowGroup>
  );
}
