import { mdiPencilOutline, mdiPlus } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependants } from '@api/dependants';
import { useProfile } from '@api/profile';
import { useRecord } from '@api/record';
import AddDocumentSheet from '@components/AddDocumentSheet';
import DependantSheet from '@components/DependantSheet';
import NotLoaded from '@components/NotLoaded';
import { Chip, ChipStrip, Row, Screen, Text, TopBar } from '@components/ui';
import { usePeople } from '@hooks/usePeople';
import PendingUploads from '../PendingUploads';
import Timeline from '../Timeline';
import Identity from './Identity';
import Treatments from './Treatments';

/** One person's page of the booklet, to show a nurse. All of it is on the phone. */
export default function PersonScreen({ navigation, route }) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState(null);
  const people = usePeople();
  const profile = useProfile();
  const dependant = useDependants().data?.find(({ id }) => id === route.params.person);
  const person = dependant?.id ?? 'self';
  const details = dependant ?? profile.data;
  const query = useRecord({ person });
  const close = () => setSheet(null);

  if (!details)
    return (
      <Screen head={<TopBar title={t('family.page')} />}>
        <NotLoaded query={profile} />
      </Screen>
    );

  const edit = (
    <Chip
      icon={mdiPencilOutline}
      label={t('family.edit')}
      onPress={() => (dependant ? setSheet('edit') : navigation.navigate('EditProfile'))}
    />
  );
  const header = (
    <>
      {people.length > 1 && (
        <ChipStrip>
          <Row gap="sm" role="radiogroup" aria-label={t('record.everybody')}>
            {people.map(({ value, label }) => (
              <Chip
                key={value}
                role="radio"
                label={label}
                selected={value === person}
                onPress={() => navigation.setParams({ person: value })}
              />
            ))}
          </Row>
        </ChipStrip>
      )}
      <Identity person={details} />
      <Text variant="strong" role="heading">
        {t('family.treatments')}
      </Text>
      <Treatments dependantId={dependant?.id ?? null} />
      <Row spread>
        <Text variant="strong" role="heading">
          {t('family.history')}
        </Text>
        <Chip icon={mdiPlus} label={t('record.upload')} onPress={() => setSheet('add')} />
      </Row>
      <PendingUploads person={person} />
    </>
  );

  return (
    <Screen scroll={false} head={<TopBar title={t('family.page')} end={edit} />}>
      <Timeline
        isOfOnePerson
        query={query}
        header={header}
        empty={
          <Text variant="small" color="soft">
            {t('family.noHistory')}
          </Text>
        }
      />
      {sheet === 'edit' && dependant && (
        <DependantSheet open dependant={dependant} onClose={close} />
      )}
      <AddDocumentSheet
        open={sheet === 'add'}
        title={t('record.upload')}
        preset={{ person, scanKey: person }}
        onClose={close}
      />
    </Screen>
  );
}
