import { PDF } from '@nogoya/rules';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, TopBar } from '@components/ui';
import { discardPicked } from '@services/files/pick';
import { splitPages } from '@services/files/scans';
import { showFailure } from '@services/navigation/toast';
import { fileOfUnsent, useUnsentItem } from '@services/outbox';
import PdfReader from './PdfReader';
import PhotoViewer from './PhotoViewer';

function Pages({ item }) {
  const { t } = useTranslation();
  const [file] = useState(() => fileOfUnsent(item));
  const [files, setFiles] = useState(null);
  const [chosen, onChoose] = useState(0);

  useEffect(() => {
    const splitting = splitPages(file);
    splitting.then(setFiles, showFailure);
    return () => void splitting.then(discardPicked, () => {});
  }, [file]);

  if (!files) return <Screen dark head={<TopBar dark />} />;
  const labelOf = index => t('documents.pageOf', { number: index + 1, count: files.length });
  return (
    <PhotoViewer
      file={files[chosen]}
      detail={labelOf(chosen)}
      series={{ files, chosen, labelOf, onChoose }}
    />
  );
}

/** The phone's own copy of a file that is on its way, or was refused. */
export default function UnsentFileScreen({ navigation, route }) {
  const item = useUnsentItem(route.params.itemId);
  const documentId = item?.attachment?.id;
  const hasLeft = !item?.file || Boolean(documentId);
  useEffect(() => {
    if (documentId) navigation.replace('Document', { documentId });
    else if (hasLeft) navigation.goBack();
  }, [documentId, hasLeft, navigation]);

  if (hasLeft) return null;
  if (item.file.pages) return <Pages item={item} />;
  const Viewer = item.file.mimeType === PDF ? PdfReader : PhotoViewer;
  return <Viewer file={fileOfUnsent(item)} />;
}
