import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { SENSITIVITIES } from '../../../core/models/sensitivity';
import { ListSection } from '../../components/ListSection';
import { RadioRow } from '../../components/RadioRow';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { useParentServices } from '../../contexts';
import { spacing } from '../../theme/metrics';
import { PageHeader } from './PageHeader';

export function SoundAlertsScreen(): ReactElement {
  const { t } = useTranslation();
  const { alertPreferences } = useParentServices();
  const preferences = useSnapshot(alertPreferences.state);
  return (
    <Screen header={<PageHeader title={t('settings.soundAlerts.title')} />} contentStyle={styles.content}>
      <ListSection footer={t('settings.soundAlerts.footer')}>
        <SwitchRow
          label={t('settings.soundAlerts.title')}
          description={t('settings.soundAlerts.description')}
          value={preferences.areSoundAlertsEnabled}
          onChange={(areSoundAlertsEnabled) => alertPreferences.updatePreferences({ areSoundAlertsEnabled })}
        />
      </ListSection>
      <View role="radiogroup" aria-label={t('settings.soundAlerts.sensitivity')}>
        <ListSection
          title={t('settings.soundAlerts.sensitivity')}
          footer={t('settings.soundAlerts.sensitivityFooter')}
        >
          {SENSITIVITIES.map((sensitivity) => (
            <RadioRow
              key={sensitivity}
              label={t(`settings.soundAlerts.levels.${sensitivity}.label`)}
              description={t(`settings.soundAlerts.levels.${sensitivity}.description`)}
              isSelected={sensitivity === preferences.sensitivity}
              onPress={() => alertPreferences.updatePreferences({ sensitivity })}
            />
          ))}
        </ListSection>
      </View>
      <ListSection>
        <SwitchRow
          label={t('settings.soundAlerts.gate.label')}
          description={t('settings.soundAlerts.gate.description')}
          value={preferences.isSoundGateEnabled}
          onChange={(isSoundGateEnabled) => alertPreferences.updatePreferences({ isSoundGateEnabled })}
        />
      </ListSection>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.xl } });
