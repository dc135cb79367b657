import { mdiAlertCircleOutline, mdiRefresh } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { explain } from '@api/ApiError';
import Vignette from './art/Vignette';
import { Button, Outcome, Skeleton } from './ui';

/** What stands in for a query with no data yet: a skeleton, or why it failed with a retry. */
export default function NotLoaded({ query, cards }) {
  const { t } = useTranslation();
  if (!query.isError) return <Skeleton cards={cards} />;

  const state =
    query.error.code === 'unreachable'
      ? {
          picture: <Vignette of="mast" />,
          title: t('common.offline.title'),
          hint: t('common.offline.hint'),
        }
      : {
          icon: mdiAlertCircleOutline,
          tone: 'danger',
          title: t('common.failure.title'),
          hint: explain(query.error),
        };

  return (
    <Outcome {...state}>
      <Button
        label={t('common.retry')}
        icon={mdiRefresh}
        variant="tinted"
        onPress={() => query.refetch()}
      />
    </Outcome>
  );
}
