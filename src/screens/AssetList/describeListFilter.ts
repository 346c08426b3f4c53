import type { DetailKind } from '../../components/assets/AssetRowDetail';
import { STATUS_APPEARANCES } from '../../constants/assetStatuses';
import { EXPIRING_WINDOW_DAYS } from '../../domain/warranty';
import type { IconName } from '../../types/icon';
import type { AssetListFilter } from '../../types/navigation';

export const ROW_DETAILS: Record<AssetListFilter['kind'], DetailKind[]> = {
  status: ['location'],
  location: ['serial'],
  expiringWarranty: ['warranty'],
};

interface ListDescription {
  title: string;
  subtitle: string;
  sortOrder: string;
  emptyIcon: IconName;
  emptyDescription: string;
}

export function describeListFilter(filter: AssetListFilter): ListDescription {
  switch (filter.kind) {
    case 'status': {
      const { label, icon } = STATUS_APPEARANCES[filter.status];
      return {
        title: label,
        subtitle: 'Status',
        sortOrder: 'By name',
        emptyIcon: icon,
        emptyDescription: `None of your organisation’s assets is ${label.toLowerCase()}.`,
      };
    }
    case 'location':
      return {
        title: filter.location,
        subtitle: 'Location',
        sortOrder: 'By name',
        emptyIcon: 'map-marker-outline',
        emptyDescription: 'No asset is recorded at this location any more.',
      };
    case 'expiringWarranty':
      return {
        title: 'Warranties ending',
        subtitle: `Next ${EXPIRING_WINDOW_DAYS} days`,
        sortOrder: 'Soonest first',
        emptyIcon: 'shield-check-outline',
        emptyDescription: `No warranty ends in the next ${EXPIRING_WINDOW_DAYS} days.`,
      };
  }
}
