import { threadState } from '@nogoya/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppointment } from '@api/appointments';
import { useMessages } from '@api/messages';
import { useListedThread } from '@api/threads';
import DamagedOutboxNotice from '@components/DamagedOutboxNotice';
import NotLoaded from '@components/NotLoaded';
import OfflineNotice from '@components/OfflineNotice';
import { Screen, TopBar } from '@components/ui';
import { useLargeText } from '@hooks/useLargeText';
import { useNow } from '@hooks/useNow';
import { formatDoctor } from '@i18n/format';
import { catchUpThread } from '@services/chat';
import { GAPS } from '@theme';
import ClosedFooter from './ClosedFooter';
import Composer from './Composer';
import MessageList from './MessageList';
import ThreadEnd from './ThreadEnd';
import ThreadHead from './ThreadHead';
import UnsentDraft from './UnsentDraft';

function Thread({ appointmentId, attach }) {
  const { t } = useTranslation();
  const now = useNow();
  const isLarge = useLargeText();
  const loading = useAppointment(appointmentId);
  const listed = useListedThread(appointmentId);
  const timeline = useMessages(appointmentId, catchUpThread);
  // Offline, the inbox may be all that the phone knows of an old appointment.
  const appointment = loading.data ?? listed;

  if (!appointment) {
    return (
      <Screen head={<TopBar title={t('common.tabs.Inbox')} />}>
        <NotLoaded query={loading} />
      </Screen>
    );
  }

  const isOpen = threadState(appointment, now) === 'open';
  const doctorName = formatDoctor(appointment.doctor);
  const closing = <ClosedFooter appointment={appointment} />;
  // With large text a fixed footer would hide the messages, so it scrolls with them.
  const end = isOpen ? (
    <ThreadEnd appointment={appointment} now={now} />
  ) : (
    <>
      <UnsentDraft appointmentId={appointmentId} />
      {isLarge && <View style={styles.closing}>{closing}</View>}
    </>
  );

  return (
    <Screen
      scroll={false}
      head={<ThreadHead appointment={appointment} now={now} />}
      footer={
        isOpen ? (
          <Composer
            appointmentId={appointmentId}
            doctorName={doctorName}
            messages={timeline.messages}
            startsWithCamera={attach === 'camera'}
          />
        ) : (
          !isLarge && closing
        )
      }
    >
      <OfflineNotice text={isOpen && !isLarge && t('chat.offline')} style={styles.notice} />
      <DamagedOutboxNotice style={styles.notice} />
      <MessageList
        id={appointmentId}
        doctorName={doctorName}
        end={end}
        isOpen={isOpen}
        now={now}
        {...timeline}
      />
    </Screen>
  );
}

export default function ThreadScreen({ route: { params } }) {
  return <Thread key={params.appointmentId} {...params} />;
}

const styles = StyleSheet.create({
  closing: { gap: GAPS.sm, paddingTop: GAPS.sm, paddingBottom: GAPS.widest + GAPS.sm },
  notice: { marginHorizontal: GAPS.lg, marginVertical: GAPS.xs },
});
