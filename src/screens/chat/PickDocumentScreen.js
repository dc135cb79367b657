import { useTranslation } from 'react-i18next';
import { useDocuments } from '@api/documents';
import Vignette from '@components/art/Vignette';
import FilePicture from '@components/FilePicture';
import PagedList from '@components/PagedList';
import { Card, Outcome, Row, Screen, Stack, Text, TopBar } from '@components/ui';
import { formatDate } from '@i18n/format';
import { formatFile } from '@i18n/formatFile';

/** "From my record": a document is shared without being uploaded again. */
export default function PickDocumentScreen({ navigation, route }) {
  const { t } = useTranslation();

  const drawDocument = ({ item }) => (
    <Card onPress={() => navigation.replace('SendFiles', { ...route.params, files: [item] })}>
      <Row>
        <FilePicture file={item} />
        <Stack grow>
          <Text variant="smallStrong">{item.title}</Text>
          <Text variant="note" color="soft">
            {`${formatFile(item)} · ${formatDate(item.createdAt)}`}
          </Text>
        </Stack>
      </Row>
    </Card>
  );

  return (
    <Screen scroll={false} head={<TopBar title={t('documents.attach.record')} />}>
      <PagedList
        query={useDocuments()}
        renderItem={drawDocument}
        empty={
          <Outcome
            picture={<Vignette of="folder" />}
            title={t('chat.record.empty')}
            hint={t('chat.record.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
