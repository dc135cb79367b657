import {
  mdiAlertCircleOutline,
  mdiCheckCircleOutline,
  mdiClockOutline,
  mdiInformationOutline,
} from '@mdi/js';
import { StyleSheet } from 'react-native';
import { CORNERS, GAPS, TONES } from '@theme';
import Icon from './Icon';
import { Row, Stack } from './Stack';
import Text from './Text';

const ICONS = {
  good: mdiCheckCircleOutline,
  waiting: mdiClockOutline,
  danger: mdiAlertCircleOutline,
};

/** A tinted strip of `text`, with an optional `title` above it and `children` below. */
export default function Notice({
  tone = 'info',
  icon = ICONS[tone] ?? mdiInformationOutline,
  title,
  text,
  children,
  style,
  ...props
}) {
  const { ink, ground } = TONES[tone];
  return (
    <Row aria-live="polite" style={[styles.notice, { backgroundColor: ground }, style]} {...props}>
      <Icon path={icon} size={20} color={ink} />
      <Stack grow>
        {title ? (
          <Text variant="label" color={ink}>
            {title}
          </Text>
        ) : null}
        {text ? (
          <Text variant="note" color={ink}>
            {text}
          </Text>
        ) : null}
        {children}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { gap: 10, paddingHorizontal: GAPS.md, paddingVertical: 10, borderRadius: CORNERS.md },
});
