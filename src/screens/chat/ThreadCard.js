import { mdiLockOutline } from '@mdi/js';
import { dayOf, MINUTE, threadState } from '@nogoya/rules';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Portrait from '@components/Portrait';
import { Card, Count, Icon, Row, Stack, Text } from '@components/ui';
import { useLargeText } from '@hooks/useLargeText';
import { useNow } from '@hooks/useNow';
import { formatDoctor, formatShortDate, formatTime } from '@i18n/format';
import { useDraft } from '@services/chat/drafts';
import { useUnsent } from '@services/outbox';
import { gistOf } from './gist';

/** The line under the name, and its colour. What the patient has left to do comes first. */
function usePreview({ id, lastMessage, activeAt, prescribedAt, unreadCount }, isOpen) {
  const { t } = useTranslation();
  const unsent = useUnsent(id);
  const draft = useDraft(id).trim();
  const refused = unsent.find(item => item.refusal);

  if (refused) return [t('chat.inbox.refused', { text: gistOf(refused) }), 'danger'];
  if (unreadCount > 0 && lastMessage.senderRole === 'doctor') return [gistOf(lastMessage), 'text'];
  if (draft) return [t('chat.inbox.draft', { text: draft }), 'waiting'];
  if (unsent[0]) return [t('chat.inbox.waiting', { text: gistOf(unsent.at(-1)) }), 'waiting'];
  if (prescribedAt === activeAt) return [t('chat.inbox.prescribed')];
  if (!lastMessage) return [t(isOpen ? 'chat.empty' : 'chat.inbox.closed')];
  const text = gistOf(lastMessage);
  return [lastMessage.senderRole === 'patient' ? t('chat.inbox.you', { text }) : text];
}

export default memo(function ThreadCard({ thread }) {
  const { id, doctor, personName, activeAt, unreadCount } = thread;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLarge = useLargeText();
  const now = useNow(MINUTE);
  const isOpen = threadState(thread, now) === 'open';
  const [preview, color = 'soft'] = usePreview(thread, isOpen);
  const when =
    dayOf(activeAt) === dayOf(now) ? formatTime(activeAt) : formatShortDate(activeAt, now);
  const person = personName && t('chat.forPerson', { name: personName });
  const spoken = [
    formatDoctor(doctor),
    person,
    unreadCount > 0 && t('chat.inbox.unread', { count: unreadCount }),
    preview,
    when,
    !isOpen && t('chat.closed.title'),
  ];
  const stamp = (
    <Text variant="caption" color="soft">
      {when}
    </Text>
  );

  return (
    <Card
      label={spoken.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Thread', { appointmentId: id })}
    >
      <Row>
        {!isLarge && <Portrait doctor={doctor} />}
        <Stack grow>
          <Row gap="sm">
            <Text variant="strong" grow>
              {formatDoctor(doctor)}
            </Text>
            {!isLarge && stamp}
          </Row>
          {person ? (
            <Text variant="caption" color="action">
              {person}
            </Text>
          ) : null}
          <Row gap="sm">
            <Text variant="small" color={color} numberOfLines={isLarge ? 2 : 1} grow>
              {preview.replace(/\n+/g, ' ')}
            </Text>
            {unreadCount > 0 && <Count count={unreadCount} color="action" />}
            {!isOpen && <Icon path={mdiLockOutline} size={16} color="soft" />}
          </Row>
          {isLarge && stamp}
        </Stack>
      </Row>
    </Card>
  );
});
