import AudioLines from 'lucide-react-native/icons/audio-lines';
import Vibrate from 'lucide-react-native/icons/vibrate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { SwitchRow } from '../../../components/SwitchRow';
import { useParentServices } from '../../../contexts';
import { useStackNavigation } from '../../../navigation/Stack';
import { NightCheckRow } from './NightCheckRow';

export function AlertsSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { alertPreferences } = useParentServices();
  const { areSoundAlertsEnabled, sensitivity, isVibrationEnabled } = useSnapshot(alertPreferences.state);
  return (
    <ListSection title={t('settings.sections.alerts')}>
      <ListRow
        icon={AudioLines}
        label={t('settings.soundAlerts.title')}
        value={
          areSoundAlertsEnabled
            ? t(`settings.soundAlerts.levels.${sensitivity}.label`)
            : t('settings.soundAlerts.off')
        }
        onPress={() => navigation.navigate('SoundAlerts')}
      />
      <SwitchRow
        icon={Vibrate}
        label={t('settings.vibrate')}
        value={isVibrationEnabled}
        onChange={(isEnabled) => alertPreferences.updatePreferences({ isVibrationEnabled: isEnabled })}
      />
      <NightCheckRow />
    </ListSection>
  );
}
