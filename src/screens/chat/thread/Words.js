import { splitLinks } from '@nogoya/rules';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { Text } from '@components/ui';
import { GAPS } from '@theme';
import { ListContext, useActionProps } from './entry';
import { senderOf } from './rows';

/** A bubble's text, in which numbers and addresses can be tapped. */
export default function Words({ entry, text, ink }) {
  const { t } = useTranslation();
  const { openLink } = use(ListContext);
  const actions = useActionProps(entry);

  return (
    <Pressable
      aria-label={`${t(`chat.from.${senderOf(entry)}`)}, ${text}`}
      onPress={actions.onLongPress}
      style={styles.words}
      {...actions}
    >
      <Text color={ink} style={styles.text}>
        {splitLinks(text).map((part, index) =>
          part.number || part.url ? (
            <Text
              key={index}
              role="link"
              color={ink === 'text' ? 'action' : ink}
              onPress={() => openLink(part)}
              style={[styles.text, styles.link]}
            >
              {part.shown}
            </Text>
          ) : (
            part.shown
          ),
        )}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // It reaches under the stamp, so that a press anywhere on the bubble counts.
  words: {
    paddingHorizontal: GAPS.sm,
    paddingTop: GAPS.xs,
    paddingBottom: GAPS.xl,
    marginBottom: -GAPS.xl,
  },
  text: { lineHeight: 22 },
  link: { textDecorationLine: 'underline' },
});
