import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface RadioRowProps extends Pick<ListRowProps, 'label' | 'description' | 'icon' | 'disabled'> {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={<Icon icon={Check} color={isSelected ? 'accent' : 'transparent'} />}
    />
  );
}
