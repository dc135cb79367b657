import { mdiHeadset, mdiStethoscope } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useAccessLog } from '@api/account';
import Vignette from '@components/art/Vignette';
import PagedList from '@components/PagedList';
import { ListRow, Outcome, RowGroup, Screen, TopBar } from '@components/ui';
import { formatDoctor, formatWhen } from '@i18n/format';
import { serverNow } from '@store/settings';

function Access({ doctorName, action, at }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        icon={doctorName ? mdiStethoscope : mdiHeadset}
        title={doctorName ? formatDoctor({ fullName: doctorName }) : t('profile.accessLog.staff')}
        detail={`${t([`profile.accessLog.actions.${action}`, 'profile.accessLog.actions.other'])}\n${formatWhen(at, serverNow())}`}
      />
    </RowGroup>
  );
}

const drawAccess = ({ item }) => <Access {...item} />;

export default function AccessLogScreen() {
  const { t } = useTranslation();
  return (
    <Screen scroll={false} head={<TopBar title={t('profile.accessLog.title')} />}>
      <PagedList
        query={useAccessLog()}
        renderItem={drawAccess}
        empty={
          <Outcome
            picture={<Vignette of="shield" />}
            title={t('profile.accessLog.empty')}
            hint={t('profile.accessLog.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
