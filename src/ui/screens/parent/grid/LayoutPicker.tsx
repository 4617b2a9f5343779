import type { LucideIcon } from 'lucide-react-native';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Rows2 from 'lucide-react-native/icons/rows-2';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';
import { GRID_SIZES, type GridSize } from '../../../../core/models/gridLayout';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useParentServices } from '../../../contexts';
import { useLayout } from '../../../theme/useLayout';

const SIZE_ICONS: Record<GridSize, LucideIcon> = { 1: Square, 2: Rows2, 4: Grid2x2, 9: Grid3x3 };

export function LayoutPicker(): ReactElement {
  const { t } = useTranslation();
  const { grid } = useParentServices();
  const { size } = useSnapshot(grid.state);
  const { isLargeText } = useLayout();
  return (
    <SegmentedControl
      label={t('monitor.grid.layout')}
      options={GRID_SIZES.map((value) => ({
        value,
        label: String(value),
        icon: isLargeText ? undefined : SIZE_ICONS[value],
        accessibilityLabel: t('monitor.grid.views', { count: value }),
      }))}
      value={size}
      onChange={(selectedSize) => grid.setSize(selectedSize)}
    />
  );
}
