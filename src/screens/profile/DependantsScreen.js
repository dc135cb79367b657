import { mdiAccountChildOutline, mdiAccountOutline, mdiPlus } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependants, useRemoveDependant } from '@api/dependants';
import DependantSheet from '@components/DependantSheet';
import FailureNotice from '@components/FailureNotice';
import NotLoaded from '@components/NotLoaded';
import OfflineNotice from '@components/OfflineNotice';
import { Button, ListRow, Notice, Outcome, RowGroup, Screen, TopBar } from '@components/ui';
import { formatAge, formatDecimal } from '@i18n/format';
import { serverNow } from '@store/settings';

const summaryOf = ({ birthDate, weightKg, notes }) =>
  [formatAge(birthDate, serverNow()), weightKg && `${formatDecimal(weightKg)}\u00a0kg`, notes]
    .filter(Boolean)
    .join(' · ');

function Removal({ dependant: { id, fullName: name }, onRemoved }) {
  const { t } = useTranslation();
  const remove = useRemoveDependant();
  const [isAsking, setAsking] = useState(false);
  if (!isAsking)
    return (
      <Button
        variant="dangerLink"
        label={t('profile.dependants.remove')}
        onPress={() => setAsking(true)}
      />
    );

  return (
    <>
      <Notice tone="danger" text={t('profile.dependants.removalWarning', { name })} />
      <FailureNotice error={remove.error} />
      <Button
        variant="danger"
        label={t('profile.dependants.confirmRemoval')}
        busy={remove.isPending}
        onPress={() => remove.mutate(id, { onSuccess: onRemoved })}
      />
    </>
  );
}

export default function DependantsScreen() {
  const { t } = useTranslation();
  const query = useDependants();
  const [isAdding, setAdding] = useState(false);
  const [edited, setEdited] = useState(null);
  const stopEditing = () => setEdited(null);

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
          icon={mdiAccountChildOutline}
          title={t('profile.dependants.empty')}
          hint={t('profile.dependants.emptyHint')}
        />
      )}
      {query.data?.length > 0 && (
        <RowGroup>
          {query.data.map(dependant => (
            <ListRow
              key={dependant.id}
              icon={mdiAccountOutline}
              title={dependant.fullName}
              detail={summaryOf(dependant)}
              onPress={() => setEdited(dependant)}
            />
          ))}
        </RowGroup>
      )}
      <DependantSheet open={isAdding} onClose={() => setAdding(false)} />
      {edited && (
        <DependantSheet open dependant={edited} onClose={stopEditing}>
          <Removal dependant={edited} onRemoved={stopEditing} />
        </DependantSheet>
      )}
    </Screen>
  );
}
