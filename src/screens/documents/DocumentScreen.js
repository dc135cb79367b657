import { useTranslation } from 'react-i18next';
import { useDocument } from '@api/documents';
import NotLoaded from '@components/NotLoaded';
import { Screen, TopBar } from '@components/ui';
import Viewer from './Viewer';

export default function DocumentScreen({ route }) {
  const { t } = useTranslation();
  const query = useDocument(route.params.documentId);
  if (query.data && query.error?.status !== 404) return <Viewer document={query.data} />;
  return (
    <Screen head={<TopBar title={t('documents.title')} />}>
      <NotLoaded query={query} cards={1} />
    </Screen>
  );
}
