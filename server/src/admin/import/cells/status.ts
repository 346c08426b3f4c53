import { ASSET_STATUSES, type AssetStatus } from '../../../domain/fields.js';
import { createAliasLookup, listAliases, type Alias } from '../aliases.js';
import { quoteValue } from '../problems.js';
import { InvalidCellError } from './InvalidCellError.js';

const STATUS_ALIASES = listAliases(ASSET_STATUSES, {
  in_use: ['Active', 'Assigned', 'Checked Out', 'Deployed', 'In Custody', 'In Service', 'On Loan'],
  in_storage: [
    'Available',
    'Deployable',
    'In Stock',
    'Pending',
    'Ready to Deploy',
    'Spare',
    'Storage',
  ],
  under_repair: ['In Repair', 'Maintenance', 'Out for Diagnostics', 'Out for Repair', 'Repair'],
  retired: ['Archived', 'Broken - Not Fixable', 'Decommissioned', 'Disposed', 'Written Off'],
  lost: ['Lost/Stolen', 'Missing', 'Stolen'],
});

/** Snipe-IT writes a status as "Name (type)". */
const TYPED_STATUS_PATTERN = /^(.+)\((deployed|deployable|undeployable|pending|archived)\)$/i;

/** `overrides` come from --status-map. */
export function createStatusParser(overrides: Alias<AssetStatus>[]): (text: string) => AssetStatus {
  const findStatus = createAliasLookup([...STATUS_ALIASES, ...overrides]);

  function findTypedStatus(text: string): AssetStatus | undefined {
    const [, name, type] = TYPED_STATUS_PATTERN.exec(text) ?? [];
    if (name === undefined || type === undefined) {
      return undefined;
    }

    // An asset keeps the name "Ready to Deploy" while it is deployed.
    const nameStatus = findStatus(name);
    const typeStatus = findStatus(type);
    return nameStatus === 'in_storage' && typeStatus === 'in_use'
      ? typeStatus
      : (nameStatus ?? typeStatus);
  }

  return text => {
    const status = findStatus(text) ?? findTypedStatus(text);
    if (status === undefined) {
      throw new InvalidCellError(
        `is not a known status. Pass --status-map ${quoteValue(`${text}=STATUS`)} ` +
          `with one of ${ASSET_STATUSES.join(', ')}.`,
      );
    }
    return status;
  };
}
