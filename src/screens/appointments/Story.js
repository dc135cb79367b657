import { threadClosesAt, threadState } from '@nogoya/rules';
import { useTranslation } from 'react-i18next';
import { Notice } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { formatDate } from '@i18n/format';
import { formatMoment } from './formatMoment';

const TONES = { cancelled: 'danger', no_show: 'danger', expired: 'neutral', completed: 'info' };

function storyOf(appointment, now) {
  const { status, statusEvent, totalXof } = appointment;
  if (status === 'completed') return threadState(appointment, now) === 'open' && 'completed';
  return statusEvent === 'paid' ? totalXof === 0 && 'free' : statusEvent;
}

/** Says how the appointment came to its status, where the badge alone does not. */
export default function Story({ appointment }) {
  const { t } = useTranslation();
  const story = storyOf(appointment, useNow());
  if (!story) return null;

  const { status, startsAt, completedAt, refunds } = appointment;
  const refund = refunds?.find(({ cause }) => cause === story);
  const text = t(`appointments.story.${story}`, {
    when: formatMoment(startsAt),
    date: completedAt && formatDate(threadClosesAt(appointment)),
  });
  return (
    <Notice
      tone={TONES[status] ?? 'good'}
      text={refund ? `${text} ${t(`appointments.refund.${refund.status}`)}.` : text}
    />
  );
}
