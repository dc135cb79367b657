import { mdiCancel } from '@mdi/js';
import { canMoveDocument, PDF } from '@nogoya/rules';
import { useTranslation } from 'react-i18next';
import { useDocument } from '@api/documents';
import NotLoaded from '@components/NotLoaded';
import { Outcome, Screen, TopBar } from '@components/ui';
import { usePeople } from '@hooks/usePeople';
import { formatDate } from '@i18n/format';
import OwnerActions from './OwnerActions';
import OwnerButton from './OwnerButton';
import PdfReader from './PdfReader';
import PhotoViewer from './PhotoViewer';

/** Offline, what a list `listed` of the document may be all that the phone knows of it. */
export default function DocumentScreen({ route }) {
  const { t } = useTranslation();
  const people = usePeople();
  const query = useDocument(route.params.documentId);
  const { data: document = route.params.listed, error } = query;
  const isGone = document?.isDeleted || error?.status === 404;

  if (isGone || !document) {
    return (
      <Screen head={<TopBar title={t('documents.title')} />}>
        {isGone ? (
          <Outcome icon={mdiCancel} tone="neutral" title={t('documents.gone')} />
        ) : (
          <NotLoaded query={query} cards={1} />
        )}
      </Screen>
    );
  }

  const { mimeType, uploadedBy, createdAt, canChange } = document;
  const Viewer = mimeType === PDF ? PdfReader : PhotoViewer;
  const canMove = people.length > 1 && canMoveDocument(document);
  const foot = (
    <>
      {canMove && <OwnerButton document={document} people={people} dark={mimeType !== PDF} />}
      {canChange && <OwnerActions document={document} dark={mimeType !== PDF} />}
    </>
  );
  return (
    <Viewer
      file={document}
      detail={uploadedBy && t(`documents.viewer.by.${uploadedBy}`, { date: formatDate(createdAt) })}
      foot={(canMove || canChange) && foot}
    />
  );
}
