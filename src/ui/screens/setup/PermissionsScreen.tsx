import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/Stack';
import { PageHeader } from '../settings/PageHeader';
import { useOpenSystemSettings } from '../settings/useOpenSystemSettings';
import { PermissionCard } from './PermissionCard';
import { usePermissionGate } from './usePermissionGate';

export function PermissionsScreen({ route }: ScreenProps<'Permissions'>): ReactElement {
  const { role } = route.params;
  const { t } = useTranslation();
  const openSystemSettings = useOpenSystemSettings();
  const { items, isRequesting, isBlocked, canPrompt, requestPermissions } = usePermissionGate(role);
  const needsSettings = isBlocked && !isRequesting;
  return (
    <Screen
      header={<PageHeader />}
      footer={
        <>
          {needsSettings && (
            <Button label={t('common.openSettings')} onPress={() => openSystemSettings('app')} />
          )}
          {(!needsSettings || canPrompt) && (
            <Button
              label={needsSettings ? t('setup.permissions.askAgain') : t('common.continue')}
              variant={needsSettings ? 'secondary' : 'primary'}
              isBusy={isRequesting}
              onPress={() => void requestPermissions()}
            />
          )}
        </>
      }
    >
      <AppText role="heading" variant="display">
        {items.length === 2 ? t('setup.permissions.titleForTwo') : t('setup.permissions.titleForThree')}
      </AppText>
      <AppText color="textSecondary">{t(`setup.permissions.intro.${role}`)}</AppText>
      {items.map((item) => (
        <PermissionCard key={item.name} {...item} />
      ))}
    </Screen>
  );
}
