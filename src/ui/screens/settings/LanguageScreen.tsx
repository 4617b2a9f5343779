import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSnapshot } from 'valtio';
import { LANGUAGES, NATIVE_LANGUAGE_NAMES } from '../../../i18n/languages';
import { ListSection } from '../../components/ListSection';
import { RadioRow } from '../../components/RadioRow';
import { Screen } from '../../components/Screen';
import { useAppServices } from '../../contexts';
import { PageHeader } from './PageHeader';

export function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  const { profile } = useAppServices();
  const { language: selectedLanguage } = useSnapshot(profile.state);
  return (
    <Screen header={<PageHeader title={t('settings.language.title')} />}>
      <View role="radiogroup" aria-label={t('settings.language.title')}>
        <ListSection>
          <RadioRow
            label={t('settings.language.system')}
            description={t('settings.language.systemDescription')}
            isSelected={selectedLanguage === null}
            onPress={() => profile.setLanguage(null)}
          />
          {LANGUAGES.map((language) => (
            <RadioRow
              key={language}
              label={NATIVE_LANGUAGE_NAMES[language]}
              isSelected={language === selectedLanguage}
              onPress={() => profile.setLanguage(language)}
            />
          ))}
        </ListSection>
      </View>
    </Screen>
  );
}
