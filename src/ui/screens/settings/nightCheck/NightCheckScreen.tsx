import type { TFunction } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import type { Role } from '../../../../core/models/role';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { Screen } from '../../../components/Screen';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { spacing } from '../../../theme/metrics';
import { useRoleServices } from '../../common/useRoleServices';
import { PageHeader } from '../PageHeader';
import { AlarmTestButton } from './AlarmTestButton';
import { NightAdvice } from './NightAdvice';
import { NightCheckFixCard } from './NightCheckFixCard';
import { NIGHT_CHECK_ICONS } from './nightCheckIcons';

export function NightCheckScreen({ deviceRole }: { deviceRole: Role }): ReactElement {
  const { t } = useTranslation();
  const { nightCheck } = useRoleServices();
  const { items } = useSnapshot(nightCheck.state);
  const failedItems = items.filter(({ result }) => result === 'failed');
  const manualItems = items.filter(({ result }) => result === 'manual');
  const passedItems = items.filter(({ result }) => result === 'passed');
  const summary = getSummary(t, failedItems.length, manualItems.length);
  useAnnouncement(summary);
  useEffect(() => nightCheck.markAsSeen(), [nightCheck]);

  return (
    <Screen
      header={<PageHeader title={t('settings.nightCheck.title')} />}
      footer={deviceRole === 'parent' && <AlarmTestButton />}
    >
      <View style={styles.summary}>
        <AppText role="heading" variant="display">
          {summary}
        </AppText>
        <AppText color="textSecondary">{t('settings.nightCheck.otherDevice')}</AppText>
      </View>
      {[...failedItems, ...manualItems].map((item) => (
        <NightCheckFixCard key={item.name} {...item} />
      ))}
      {passedItems.length > 0 && (
        <ListSection>
          {passedItems.map(({ name }) => (
            <ListRow
              key={name}
              icon={NIGHT_CHECK_ICONS[name]}
              label={t(`settings.nightCheck.items.${name}.title`)}
              value={t('settings.nightCheck.ok')}
              trailing={<Icon icon={Check} color="success" />}
            />
          ))}
        </ListSection>
      )}
      <NightAdvice deviceRole={deviceRole} />
    </Screen>
  );
}

function getSummary(t: TFunction, failedCount: number, manualCount: number): string {
  if (failedCount > 0) return t('settings.nightCheck.failed', { count: failedCount });
  return manualCount > 0
    ? t('settings.nightCheck.manual', { count: manualCount })
    : t('settings.nightCheck.passed');
}

const styles = StyleSheet.create({ summary: { gap: spacing.xs } });
