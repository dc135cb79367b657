import { mdiDotsVertical } from '@mdi/js';
import { threadState } from '@nogoya/rules';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findAppointment } from '@api/appointments';
import { useMessages } from '@api/messages';
import { IconButton } from '@components/ui';
import PhotoViewer from '@screens/documents/PhotoViewer';
import { catchUpThread } from '@services/chat';
import { useUnsent } from '@services/outbox';
import { serverNow } from '@store/settings';
import { fileOf } from './thread/entry';
import MessageSheet from './thread/MessageSheet';
import { isWithdrawn, toEntries } from './thread/rows';

/** The photos of one bubble, by their `keys`. One that is withdrawn meanwhile leaves the screen. */
export default function AlbumScreen({ navigation, route }) {
  const { appointmentId, keys, index } = route.params;
  const { t } = useTranslation();
  const { messages = [] } = useMessages(appointmentId, catchUpThread);
  const [position, onChoose] = useState(index);
  const [isOffering, setOffering] = useState(false);
  const album = toEntries(messages, useUnsent(appointmentId)).filter(
    entry => keys.includes(entry.key) && !isWithdrawn(entry),
  );

  const isEmpty = album.length === 0;
  useEffect(() => {
    if (isEmpty) navigation.goBack();
  }, [isEmpty, navigation]);
  if (isEmpty) return null;

  const files = album.map(fileOf);
  const chosen = Math.min(position, album.length - 1);
  const labelOf = at => t('chat.preview.position', { number: at + 1, total: album.length });

  return (
    <>
      <PhotoViewer
        file={files[chosen]}
        detail={album.length > 1 && labelOf(chosen)}
        series={{ files, chosen, labelOf, onChoose }}
        actions={
          <IconButton
            icon={mdiDotsVertical}
            variant="plainOnDark"
            label={t('chat.actions.title')}
            onPress={() => setOffering(true)}
          />
        }
      />
      {isOffering && (
        <MessageSheet
          entry={album[chosen]}
          album={album}
          isThreadOpen={threadState(findAppointment(appointmentId), serverNow()) === 'open'}
          onClose={() => setOffering(false)}
        />
      )}
    </>
  );
}
