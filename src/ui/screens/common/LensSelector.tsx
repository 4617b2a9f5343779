import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useFormatters } from '../../hooks/useFormatters';
import type { CameraControlProps } from './CameraControlProps';

/** Sits over video. Renders nothing for a camera with a single lens. */
export function LensSelector({
  confirmed,
  pending,
  isDisabled,
  onChange,
}: CameraControlProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMultiplier } = useFormatters();
  if (confirmed.availableLenses.length <= 1) return null;
  return (
    <SegmentedControl
      variant="scrim"
      label={t('common.camera.lens')}
      options={confirmed.availableLenses.map((lens) => ({
        value: lens,
        label: formatMultiplier(Number(lens)),
      }))}
      value={confirmed.lens}
      pendingValue={pending?.lens === confirmed.lens ? null : pending?.lens}
      disabled={isDisabled}
      onChange={(lens) => onChange({ lens })}
    />
  );
}
