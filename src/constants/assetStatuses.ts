import type { Tone } from '../theme/palette';
import type { AssetStatus } from '../types/api';
import type { IconName } from '../types/icon';

export const ASSET_STATUSES: readonly AssetStatus[] = [
  'in_use',
  'in_storage',
  'under_repair',
  'retired',
  'lost',
];

interface StatusAppearance {
  label: string;
  tone: Tone;
  icon: IconName;
}

export const STATUS_APPEARANCES: Record<AssetStatus, StatusAppearance> = {
  in_use: { label: 'In use', tone: 'green', icon: 'check-circle-outline' },
  in_storage: { label: 'In storage', tone: 'blue', icon: 'package-variant-closed' },
  under_repair: { label: 'Under repair', tone: 'amber', icon: 'wrench-outline' },
  retired: { label: 'Retired', tone: 'slate', icon: 'archive-outline' },
  lost: { label: 'Lost', tone: 'red', icon: 'help-circle-outline' },
};
