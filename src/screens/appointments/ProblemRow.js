import { mdiFlagCheckered, mdiFlagOutline } from '@mdi/js';
import { PROBLEM_KINDS } from '@nogoya/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppointmentAction } from '@api/appointments';
import FailureNotice from '@components/FailureNotice';
import OfflineNotice from '@components/OfflineNotice';
import { Button, Choices, ListRow, Sheet, Text } from '@components/ui';
import { formatDate } from '@i18n/format';
import { useOnline } from '@store/connection';

const TONES = { open: 'waiting', upheld: 'good', rejected: 'neutral' };

/** Reports a problem, then shows what staff have decided. */
export default function ProblemRow({ appointment: { id, problem } }) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const [isOpen, setOpen] = useState(false);
  const [kind, setKind] = useState();
  const report = useAppointmentAction(id, 'problem');

  if (problem) {
    const { status, answer, reportedAt, decidedAt } = problem;
    const date = formatDate(decidedAt ?? reportedAt);
    return (
      <ListRow
        icon={decidedAt ? mdiFlagCheckered : mdiFlagOutline}
        tone={TONES[status]}
        title={t(`appointments.problem.${status}`)}
        detail={
          answer ?? t(`appointments.problem.${decidedAt ? 'decidedOn' : 'reportedOn'}`, { date })
        }
      />
    );
  }

  return (
    <>
      <ListRow
        icon={mdiFlagOutline}
        title={t('appointments.problem.title')}
        onPress={() => setOpen(true)}
      />
      <Sheet
        footer={
          <>
            <FailureNotice error={report.error} />
            <Button
              label={t('appointments.problem.send')}
              disabled={!kind || !isOnline}
              busy={report.isPending}
              onPress={() => report.mutate({ kind })}
            />
          </>
        }
        open={isOpen}
        title={t('appointments.problem.title')}
        onClose={() => setOpen(false)}
      >
        <Choices
          stacked
          label={t('appointments.problem.what')}
          options={PROBLEM_KINDS.map(value => ({
            value,
            label: t(`appointments.problem.kind.${value}`),
          }))}
          value={kind}
          onChange={setKind}
        />
        <Text variant="note" color="soft">
          {t('appointments.problem.next')}
        </Text>
        <OfflineNotice />
      </Sheet>
    </>
  );
}
