import { mdiAccountRemoveOutline, mdiPencilOutline, mdiPlus } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { explain } from '@api/ApiError';
import { useDependants } from '@api/dependants';
import Vignette from '@components/art/Vignette';
import DependantSheet from '@components/DependantSheet';
import NotLoaded from '@components/NotLoaded';
import OfflineNotice from '@components/OfflineNotice';
import PersonAvatar from '@components/PersonAvatar';
import {
  Button,
  ConfirmSheet,
  ListRow,
  Outcome,
  Row,
  RowGroup,
  Screen,
  TopBar,
} from '@components/ui';
import { formatAge, formatWeight } from '@i18n/format';
import { removeDependant } from '@services/record/removal';
import { serverNow } from '@store/settings';

const summaryOf = ({ birthDate, weightKg, notes }) =>
  [formatAge(birthDate, serverNow()), weightKg && formatWeight(weightKg), notes]
    .filter(Boolean)
    .join(' · ');

function Dependant({ dependant }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [sheet, setSheet] = useState(null);
  const remove = useMutation({ mutationFn: removeDependant });
  const { id, fullName: name } = dependant;
  const close = () => setSheet(null);

  return (
    <>
      <RowGroup>
        <ListRow
          picture={<PersonAvatar person={dependant} />}
          title={name}
          detail={summaryOf(dependant)}
          onPress={() => navigation.navigate('Person', { person: id })}
        />
        <Row wrap gap={null}>
          <Button
            grow
            variant="link"
            icon={mdiPencilOutline}
            label={t('family.edit')}
            onPress={() => setSheet('edit')}
          />
          <Button
            grow
            variant="dangerLink"
            icon={mdiAccountRemoveOutline}
            label={t('family.remove')}
            onPress={() => setSheet('remove')}
          />
        </Row>
      </RowGroup>
      {sheet === 'edit' && <DependantSheet open dependant={dependant} onClose={close} />}
      <ConfirmSheet
        open={sheet === 'remove'}
        title={t('family.removeTitle', { name })}
        text={t('profile.dependants.removalWarning', { name })}
        error={remove.error && explain(remove.error)}
        confirmLabel={t('profile.dependants.confirmRemoval')}
        busy={remove.isPending}
        onConfirm={() => remove.mutate(id)}
        onClose={close}
      />
    </>
  );
}

export default function DependantsScreen() {
  const { t } = useTranslation();
  const query = useDependants();
  const [isAdding, setAdding] = useState(false);

  return (
    <Screen
      head={<TopBar title={t('profile.dependants.title')} />}
      footer={
        <Button
          icon={mdiPlus}
          label={t('common.person.addDependant')}
          onPress={() => setAdding(true)}
        />
      }
    >
      {query.data ? <OfflineNotice query={query} /> : <NotLoaded query={query} cards={2} />}
      {query.data?.length === 0 && (
        <Outcome
          picture={<Vignette of="family" />}
          title={t('profile.dependants.empty')}
          hint={t('profile.dependants.emptyHint')}
        />
      )}
      {query.data?.map(dependant => (
        <Dependant key={dependant.id} dependant={dependant} />
      ))}
      <DependantSheet open={isAdding} onClose={() => setAdding(false)} />
    </Screen>
  );
}
