import type { ReactElement } from 'react';

import { STATUS_APPEARANCES } from '../../constants/assetStatuses';
import type { AssetStatus } from '../../types/api';
import { Badge } from '../ui/Badge';

interface Props {
  status: AssetStatus;
}

export function StatusBadge({ status }: Props): ReactElement {
  const { label, tone } = STATUS_APPEARANCES[status];

  return <Badge label={label} tone={tone} />;
}
