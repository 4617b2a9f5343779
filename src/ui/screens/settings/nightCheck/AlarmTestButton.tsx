import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';
import { Button } from '../../../components/Button';
import { useParentServices } from '../../../contexts';

export function AlarmTestButton(): ReactElement {
  const { t } = useTranslation();
  const { alarmPlayer } = useParentServices();
  const { isTesting } = useSnapshot(alarmPlayer.state);
  useEffect(() => () => alarmPlayer.stopTest(), [alarmPlayer]);
  return isTesting ? (
    <Button
      label={t('settings.nightCheck.stopTest')}
      icon={BellOff}
      variant="danger"
      onPress={() => alarmPlayer.stopTest()}
    />
  ) : (
    <Button
      label={t('settings.nightCheck.testAlarm')}
      icon={BellRing}
      onPress={() => alarmPlayer.startTest()}
    />
  );
}
