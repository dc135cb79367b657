import { mdiMagnify } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useThreads } from '@api/threads';
import Vignette from '@components/art/Vignette';
import PagedList from '@components/PagedList';
import { Button, Outcome, Screen, TopBar } from '@components/ui';
import ThreadCard from './ThreadCard';

const drawThread = ({ item }) => <ThreadCard thread={item} />;

export default function InboxScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen scroll={false} head={<TopBar large title={t('common.tabs.Inbox')} />}>
      <PagedList
        query={useThreads()}
        renderItem={drawThread}
        empty={
          <Outcome
            picture={<Vignette of="conversation" />}
            title={t('chat.inbox.empty')}
            hint={t('chat.inbox.emptyHint')}
          >
            <Button
              icon={mdiMagnify}
              label={t('common.findDoctor')}
              onPress={() => navigation.navigate('Doctors')}
            />
          </Outcome>
        }
      />
    </Screen>
  );
}
