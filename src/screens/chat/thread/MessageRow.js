import { mdiCancel, mdiClockOutline } from '@mdi/js';
import { kindOfMessage } from '@nogoya/rules';
import { memo, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallow } from 'zustand/shallow';
import { Icon, Row, Text } from '@components/ui';
import { GAPS } from '@theme';
import Bubble from './Bubble';
import DocumentTile from './DocumentTile';
import { fileOf, ListContext, useIsInView } from './entry';
import Photos, { PHOTO_WIDTH } from './Photos';
import Quote from './Quote';
import Refusal from './Refusal';
import { isWithdrawn, senderOf } from './rows';
import Stamp from './Stamp';
import Words from './Words';

function Marker({ message: { withdrawnAt, withdrawnKind, readAt } = {} }) {
  const { t } = useTranslation();
  return (
    <Row gap="sm" style={styles.marker}>
      <Icon path={withdrawnAt ? mdiCancel : mdiClockOutline} size={16} color="soft" />
      <Text variant="note" color="soft" style={styles.shrunk}>
        {t(
          withdrawnAt
            ? `chat.withdrawn.${readAt ? 'seen' : 'unseen'}.${withdrawnKind}`
            : 'chat.withdraw.pending',
        )}
      </Text>
    </Row>
  );
}

function Reply({ entry, isFilled }) {
  const { quoted } = entry;
  const { doctorName, showMessage } = use(ListContext);
  return (
    <Quote
      quoted={quoted}
      doctorName={doctorName}
      isFilled={isFilled}
      waits={!useIsInView(entry)}
      onPress={() => showMessage(quoted.seq)}
      style={styles.quote}
    />
  );
}

/** The bubble of one entry, or of an album. */
function MessageRow({ entries, ref }) {
  const { t } = useTranslation();
  const [entry] = entries;
  const { message, unsent, withdrawal, quoted } = entry;
  const isMine = senderOf(entry) === 'patient';
  if (isWithdrawn(entry)) {
    return (
      <Bubble isMine={isMine} look="empty">
        <Marker message={message} />
      </Bubble>
    );
  }

  const kind = kindOfMessage({ attachment: fileOf(entry) });
  const text = (message ?? unsent).body ?? (kind === 'text' && t('chat.fileRemoved'));
  const refused = [unsent, withdrawal].find(item => item?.refusal);
  const isRefused = Boolean(unsent?.refusal);
  const isFilled = isMine && !isRefused;
  const ink = isFilled ? 'inverse' : 'text';

  return (
    <Bubble
      ref={ref}
      isMine={isMine}
      look={isRefused && 'refused'}
      width={kind === 'photo' ? PHOTO_WIDTH + GAPS.sm : undefined}
      below={refused && <Refusal item={refused} />}
    >
      {quoted && <Reply entry={entry} isFilled={isFilled} />}
      {kind === 'photo' && <Photos entries={entries} />}
      {kind === 'document' && <DocumentTile entry={entry} ink={ink} />}
      {text ? <Words entry={entry} text={text} ink={ink} /> : null}
      <Stamp
        message={entries.at(-1).message}
        isRefused={isRefused}
        color={isFilled ? 'tint' : 'soft'}
        style={kind === 'document' && !text && styles.besidePage}
      />
    </Bubble>
  );
}

const isSame = (before, { entries, ref }) =>
  before.ref === ref &&
  before.entries.length === entries.length &&
  entries.every((entry, index) => shallow(entry, before.entries[index]));

export default memo(MessageRow, isSame);

const styles = StyleSheet.create({
  marker: { padding: GAPS.sm },
  shrunk: { flexShrink: 1 },
  quote: { marginBottom: 3 },
  besidePage: { marginTop: -GAPS.xl, marginLeft: 56 },
});
