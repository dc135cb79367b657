import { mdiRefresh } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Vignette from '@components/art/Vignette';
import FailureNotice from '@components/FailureNotice';
import { Button, Outcome, Skeleton, Stack, Text } from '@components/ui';
import { GAPS } from '@theme';

/** What lies above the oldest message shown: the way to earlier ones, or the thread's opening. */
export default function ThreadStart({ query, older, invites }) {
  const { t } = useTranslation();
  if (!query.data && !query.isError) return <Skeleton cards={2} />;

  if (!query.data || older) {
    return (
      <Stack>
        <FailureNotice error={older ? older.error : query.error.status >= 400 && query.error} />
        <Button
          variant="link"
          icon={mdiRefresh}
          label={t('chat.older')}
          busy={older.isPending}
          onPress={() => (older ? older.mutate() : query.refetch())}
        />
      </Stack>
    );
  }

  return (
    <Stack gap="md" tabIndex={0} style={styles.opening}>
      <Text variant="caption" color="soft" center>
        {t('chat.intro')}
      </Text>
      {invites && (
        <Outcome
          picture={<Vignette of="letter" />}
          title={t('chat.empty')}
          hint={t('chat.emptyHint')}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  opening: { paddingBottom: GAPS.xs },
});
