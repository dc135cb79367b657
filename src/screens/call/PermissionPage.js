import {
  mdiCogOutline,
  mdiMicrophoneOff,
  mdiMicrophoneOutline,
  mdiVideoOffOutline,
  mdiVideoOutline,
} from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Badge, Button, ListRow, Outcome, RowGroup, Stack } from '@components/ui';
import { openAppSettings } from '@device/system';
import CallPage from './CallPage';

const DEVICES = { camera: mdiVideoOutline, microphone: mdiMicrophoneOutline };
const DENIED_ICONS = { camera: mdiVideoOffOutline, microphone: mdiMicrophoneOff };

/** Why the phone is asking, then what was denied. `children` are the ways on besides Settings. */
export default function PermissionPage({ head, permissions, children }) {
  const { t } = useTranslation();
  const hint = t('call.permission.reason');

  if (permissions.isAsking) {
    return (
      <CallPage head={head}>
        {/* At the top, where the phone's own dialog does not cover it. */}
        <Stack grow>
          <Outcome picture={false} title={t('call.permission.asking')} hint={hint} />
        </Stack>
      </CallPage>
    );
  }

  const denied = permissions.microphone ? 'camera' : 'microphone';
  const footer = (
    <>
      <Button label={t('common.openSettings')} icon={mdiCogOutline} onPress={openAppSettings} />
      {children}
    </>
  );
  return (
    <CallPage head={head} footer={footer}>
      <Outcome
        icon={DENIED_ICONS[denied]}
        tone="waiting"
        title={t(`call.permission.without.${denied}`)}
        hint={hint}
      >
        <RowGroup>
          {Object.entries(DEVICES).map(([kind, icon]) => (
            <ListRow
              key={kind}
              icon={icon}
              title={t(`call.device.${kind}`)}
              end={
                <Badge
                  tone={permissions[kind] ? 'good' : 'danger'}
                  label={t(`call.permission.${permissions[kind] ? 'allowed' : 'denied'}.${kind}`)}
                />
              }
            />
          ))}
        </RowGroup>
      </Outcome>
    </CallPage>
  );
}
