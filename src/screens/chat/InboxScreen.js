import { mdiMagnify, mdiMessageTextOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useThreads } from '@api/threads';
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
            icon={mdiMessageTextOutline}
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
