import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@components/ui';
import { canKeepSecrets } from '@device/secrets';

export default function UnsafePhoneNotice() {
  const { t } = useTranslation();
  const [isSafe, setSafe] = useState(true);
  useEffect(() => void canKeepSecrets().then(setSafe), []);
  return !isSafe && <Notice tone="waiting" text={t('auth.unsafePhone')} />;
}
