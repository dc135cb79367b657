import {
  mdiCancel,
  mdiContentCopy,
  mdiOpenInNew,
  mdiPhoneOutline,
  mdiReplyOutline,
  mdiShareVariantOutline,
} from '@mdi/js';
import { canWithdraw, kindOfMessage, splitLinks, WITHDRAW_MINUTES } from '@nogoya/rules';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import FilePicture from '@components/FilePicture';
import { Divider, ListRow, Sheet, Stack } from '@components/ui';
import { formatHour } from '@i18n/format';
import { setReply } from '@services/chat/replies';
import { shareDocument } from '@services/files/downloads';
import { showFailure } from '@services/navigation/toast';
import { discardUnsent, withdrawMessage } from '@services/outbox';
import { serverNow } from '@store/settings';
import { COLORS } from '@theme';
import { copyMessage } from './copyMessage';
import { fileOf } from './entry';
import { senderOf } from './rows';
import { followLink } from './useLinks';

const canTakeBack = ({ message }) => !message || canWithdraw(message, serverNow());

const takeBack = entries =>
  Promise.all(
    entries.map(({ message, unsent }) =>
      message ? withdrawMessage(message) : discardUnsent(unsent.id),
    ),
  );

function describe({ message, unsent }, t) {
  if (!message) return t(unsent.refusal ? 'chat.state.refused' : 'chat.actions.unsent');
  const state = message.senderRole === 'doctor' ? 'received' : message.readAt ? 'seen' : 'unseen';
  return t(`chat.actions.${state}`, { time: formatHour(message.sentAt) });
}

/** What can be done with one `entry`, which may be one of an `album`. */
export default function MessageSheet({ entry, album, isThreadOpen, onClose }) {
  const { message, unsent } = entry;
  const { appointmentId, body } = message ?? unsent;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const file = fileOf(entry);
  const kind = kindOfMessage({ attachment: file });
  const isOffered = senderOf(entry) === 'patient' && (message ? isThreadOpen : !unsent.refusal);

  const row = (icon, title, act, props) => (
    <ListRow
      key={title}
      compact
      icon={icon}
      title={title}
      label={title}
      end={null}
      onPress={act && (() => Promise.resolve(onClose()).then(act).catch(showFailure))}
      {...props}
    />
  );

  // It stays open while the file downloads, and iOS shows no share sheet over one that is closing.
  const sharing = useMutation({ mutationFn: shareDocument, onError: showFailure });
  const sharingProps = {
    disabled: sharing.isPending,
    end: sharing.isPending ? <ActivityIndicator color={COLORS.action} /> : null,
    onPress: () => sharing.mutate(file, { onSettled: onClose }),
  };

  function reply() {
    setReply(appointmentId, message.id);
    navigation.navigate('Thread', { appointmentId }, { pop: true });
  }

  const withdrawal = canTakeBack(entry)
    ? row(
        mdiCancel,
        t(message ? 'chat.withdraw.action' : 'chat.upload.cancel'),
        () => takeBack([entry]),
        {
          tone: 'danger',
          detail: message && t(`chat.withdraw.${kind === 'text' ? 'textHint' : 'fileHint'}`),
        },
      )
    : row(mdiCancel, t('chat.withdraw.tooLate'), undefined, {
        tone: 'neutral',
        detail: t('chat.withdraw.tooLateHint', { minutes: WITHDRAW_MINUTES }),
      });

  return (
    <Sheet
      open
      title={kind === 'document' ? file.title : t(`chat.actions.${kind}`)}
      detail={describe(entry, t)}
      picture={file && <FilePicture file={file} />}
      onClose={onClose}
    >
      <Divider />
      <Stack>
        {message && isThreadOpen && row(mdiReplyOutline, t('chat.actions.reply'), reply)}
        {body && row(mdiContentCopy, t('chat.copy'), () => copyMessage(body))}
        {splitLinks(body ?? '').map(link => {
          if (link.number)
            return row(mdiPhoneOutline, t('chat.link.call', link), () => followLink(link));
          return link.url && row(mdiOpenInNew, t('chat.link.open', link), () => followLink(link));
        })}
        {file?.id && row(mdiShareVariantOutline, t('documents.viewer.share'), null, sharingProps)}
        {isOffered && withdrawal}
        {isOffered &&
          album.length > 1 &&
          album.every(canTakeBack) &&
          row(mdiCancel, t('chat.withdraw.album', { count: album.length }), () => takeBack(album), {
            tone: 'danger',
          })}
      </Stack>
    </Sheet>
  );
}
