import { useFocusEffect, useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StatusBar } from 'react-native';
import { ConfirmSheet } from '@components/ui';
import { buzz } from '@device/haptics';
import Controls from './Controls';
import Stage from './Stage';
import { useCallState } from './useCallState';
import WaitingRoom from './WaitingRoom';

export default function OngoingCall(props) {
  const { call } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { phase } = useCallState(call, 'phase');
  const [isLeaving, setLeaving] = useState(false);
  const isAlone = phase === 'opening' || phase === 'waiting';

  const hangUp = useCallback(() => {
    // With nothing said there is nothing to sum up.
    if (call.store.getState().talkedMs === 0) navigation.goBack();
    call.hangUp();
  }, [call, navigation]);

  // A swipe from the edge is easily made by mistake, so Back asks before it cuts the doctor off.
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        if (isAlone) hangUp();
        else setLeaving(true);
        return true;
      });
      return () => subscription.remove();
    }, [hangUp, isAlone]),
  );

  useEffect(() => {
    if (!isAlone) buzz.success();
  }, [isAlone]);

  const controls = <Controls call={call} onHangUp={hangUp} />;
  return (
    <>
      {isFocused && <StatusBar barStyle="light-content" />}
      {isAlone ? (
        <WaitingRoom {...props} controls={controls} onBack={hangUp} />
      ) : (
        <Stage {...props} controls={controls} />
      )}
      <ConfirmSheet
        open={isLeaving}
        title={t('call.leave.title')}
        text={t('call.leave.text')}
        confirmLabel={t('call.leave.confirm')}
        keepLabel={t('call.leave.stay')}
        onConfirm={hangUp}
        onClose={() => setLeaving(false)}
      />
    </>
  );
}
