import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { findAppointment } from '@api/appointments';
import { useDocuments } from '@api/documents';
import Vignette from '@components/art/Vignette';
import FilePicture from '@components/FilePicture';
import PagedList from '@components/PagedList';
import {
  Badge,
  Card,
  ConfirmSheet,
  Outcome,
  Row,
  Screen,
  Stack,
  Text,
  TopBar,
} from '@components/ui';
import { usePeople } from '@hooks/usePeople';
import { formatDate } from '@i18n/format';
import { formatFile } from '@i18n/formatFile';
import { GAPS } from '@theme';

/** "From my record": a document is shared without being uploaded again. */
export default function PickDocumentScreen({ navigation, route }) {
  const { t } = useTranslation();
  const people = usePeople();
  const [doubted, setDoubted] = useState(null);
  const appointment = findAppointment(route.params.appointmentId);
  const isOfPersonSeen = ({ dependantId }) => dependantId === appointment.dependantId;
  const choose = document =>
    navigation.replace('SendFiles', { ...route.params, files: [document] });

  function whoseIs({ dependantId }) {
    if (!dependantId) return t('chat.record.you');
    return people.find(({ value }) => value === dependantId)?.label ?? t('chat.record.relative');
  }

  const drawDocument = ({ item }) => (
    <Card onPress={() => (isOfPersonSeen(item) ? choose : setDoubted)(item)}>
      <Row>
        <FilePicture file={item} size={56} />
        <Stack grow>
          <Text variant="smallStrong">{item.title}</Text>
          <Text variant="note" color="soft">
            {`${formatFile(item)} · ${formatDate(item.createdAt)}`}
          </Text>
          {(people.length > 1 || item.dependantId) && (
            <Badge
              tone={isOfPersonSeen(item) ? 'teal' : 'sun'}
              label={t('chat.forPerson', { name: whoseIs(item) })}
              style={styles.person}
            />
          )}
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
      {doubted && (
        <ConfirmSheet
          open
          variant="main"
          title={t('chat.record.otherPerson')}
          text={t('chat.record.otherPersonText', {
            owner: whoseIs(doubted),
            seen: whoseIs(appointment),
          })}
          confirmLabel={t('chat.record.anyway')}
          onConfirm={() => choose(doubted)}
          onClose={() => setDoubted(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  person: { alignSelf: 'flex-start', marginTop: GAPS.xs },
});
