import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Sheet } from '../../../components/Sheet';
import type { DisplayedWarning } from './useDeviceWarnings';

/** Shows the first warning, and the others in a sheet, so that banners never displace the picture. */
export function WarningBanner({ warnings }: { warnings: DisplayedWarning[] }): ReactElement | null {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [firstWarning, ...otherWarnings] = warnings;
  if (!firstWarning) return null;
  const moreAction = {
    label: t('monitor.warnings.more', { count: otherWarnings.length }),
    onPress: () => setIsSheetOpen(true),
  };
  return (
    <>
      <Banner {...firstWarning} action={otherWarnings.length > 0 ? moreAction : undefined} />
      {isSheetOpen && (
        <Sheet title={t('monitor.warnings.title')} onClose={() => setIsSheetOpen(false)}>
          {warnings.map((warning) => (
            <Banner key={warning.id} {...warning} />
          ))}
        </Sheet>
      )}
    </>
  );
}
