import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatters, type Formatters } from '../../i18n/createFormatters';
import { useAppServices } from '../contexts';

export function useFormatters(): Formatters {
  const { i18n } = useTranslation();
  const { systemSettings } = useAppServices().platform;
  return useMemo(() => createFormatters(i18n, systemSettings.uses24HourClock()), [i18n, systemSettings]);
}
