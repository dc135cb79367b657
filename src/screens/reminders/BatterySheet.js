import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, Count, Row, Sheet, Text } from '@components/ui';
import { deviceBrand } from '@device/details';
import { openBatterySettings } from '@device/notifications';

// The three Transsion brands each stop closed apps through a cleaner of their own.
const BRANDS = {
  tecno: { label: 'Tecno', steps: ['system', 'phoneMaster', 'tecno', 'pin'] },
  infinix: { label: 'Infinix', steps: ['system', 'phoneMaster', 'infinix', 'pin'] },
  itel: { label: 'itel', steps: ['system', 'phoneMaster', 'pin'] },
  other: { steps: ['system', 'autoStart'] },
};

export default function BatterySheet(sheet) {
  const { t } = useTranslation();
  const [brand, setBrand] = useState(() => (deviceBrand() in BRANDS ? deviceBrand() : 'other'));

  return (
    <Sheet
      title={t('reminders.battery.title')}
      footer={<Button label={t('common.openSettings')} onPress={openBatterySettings} />}
      {...sheet}
    >
      <Text variant="small" color="soft">
        {t('reminders.battery.why')}
      </Text>
      <Row gap="sm" wrap role="radiogroup" aria-label={t('reminders.battery.brand')}>
        {Object.entries(BRANDS).map(([key, { label = t('reminders.battery.other') }]) => (
          <Chip
            key={key}
            role="radio"
            label={label}
            selected={key === brand}
            onPress={() => setBrand(key)}
          />
        ))}
      </Row>
      {BRANDS[brand].steps.map((step, index) => (
        <Row key={step}>
          <Count count={index + 1} color="action" />
          <Text variant="small" grow>
            {t(`reminders.battery.steps.${step}`)}
          </Text>
        </Row>
      ))}
    </Sheet>
  );
}
