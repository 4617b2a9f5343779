import type { ReactElement } from 'react';
import { ListRow } from '../../../components/ListRow';
import { StatusDot } from '../../../components/StatusDot';

interface NetworkFactRowProps {
  label: string;
  value: string | number;
  isHealthy: boolean;
}

export function NetworkFactRow({ label, value, isHealthy }: NetworkFactRowProps): ReactElement {
  return (
    <ListRow
      label={label}
      value={value.toString()}
      trailing={<StatusDot color={isHealthy ? 'success' : 'textSecondary'} isHollow={!isHealthy} />}
    />
  );
}
