import { mdiLeaf, mdiPhoneOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, ToggleRow } from '@components/ui';
import { expectedBytes } from '@services/call/engine/plan';

const ICONS = { saveData: mdiLeaf, soundOnly: mdiPhoneOutline };

/** What the call will cost in data, over a switch for each of the `choices` that lowers it. */
export default function DataChoices({ choices, minutes, dark, onChange }) {
  const { t } = useTranslation();
  const megabytes = Math.ceil(expectedBytes(choices, minutes) / 1e6);
  return (
    <View>
      <Text variant="small" color={dark ? 'mist' : 'soft'} aria-live="polite">
        {t('call.data.estimate', { megabytes, minutes })}
      </Text>
      {Object.keys(ICONS)
        .filter(name => name in choices)
        .map(name => (
          <ToggleRow
            key={name}
            icon={ICONS[name]}
            tone={dark ? 'onDark' : undefined}
            title={t(`call.data.${name}.title`)}
            detail={t(`call.data.${name}.detail`)}
            value={choices[name]}
            onChange={value => onChange({ [name]: value })}
          />
        ))}
    </View>
  );
}
