import { InvalidArgumentError, Option } from 'commander';
import { z } from 'zod';
import {
  ASSET_CONDITIONS,
  ASSET_STATUSES,
  type AssetCondition,
  type AssetStatus,
} from '../../domain/fields.js';
import { createOrgOption, createParser } from '../cli/options.js';
import { ASSET_FIELDS } from '../csvFormat/assetFields.js';
import type { Alias } from './aliases.js';
import { DECIMAL_SEPARATORS, type DecimalSeparator } from './cells/cost.js';
import { DATE_ORDERS, type DateOrder } from './cells/date.js';
import type { HeaderAlias } from './columns/headerAliases.js';

export interface ImportOptions {
  org: string;
  dryRun?: boolean;
  prune?: boolean;
  map?: HeaderAlias[];
  statusMap?: Alias<AssetStatus>[];
  conditionMap?: Alias<AssetCondition>[];
  barcodeTemplate?: string[];
  currency?: string;
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
  encoding: string;
  sheet?: string;
}

const parseCurrency = createParser(
  z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'It must be a three-letter code such as GBP.'),
);

export function createImportOptions(): Option[] {
  return [
    createOrgOption(),
    new Option('--dry-run', 'report what would change, and write nothing'),
    new Option('--prune', 'delete the assets that are absent from the file'),
    createMapOption('--map <header=field>', 'a column', [...ASSET_FIELDS, 'ignore']),
    createMapOption('--status-map <text=status>', 'a status', ASSET_STATUSES),
    createMapOption('--condition-map <text=condition>', 'a condition', ASSET_CONDITIONS),
    new Option(
      '--barcode-template <template>',
      'add a barcode in which each {Header} is replaced by that cell; repeatable',
    ).argParser((template, previous: string[] | undefined) => [...(previous ?? []), template]),
    new Option('--currency <code>', 'currency of the costs that have none').argParser(
      parseCurrency,
    ),
    new Option('--date-order <order>', 'how to read 03/04/2024').choices(DATE_ORDERS),
    new Option('--decimal-separator <separator>', 'how to read 1,234').choices(DECIMAL_SEPARATORS),
    new Option('--encoding <name>', 'text encoding of a CSV file')
      .argParser(parseEncoding)
      .default('utf-8'),
    new Option('--sheet <name>', 'worksheet to read from an .xlsx file'),
  ];
}

function createMapOption(flags: string, subject: string, targets: readonly string[]): Option {
  const targetList = targets.join(', ');

  function appendAlias(argument: string, previous: Alias<string>[] | undefined): Alias<string>[] {
    const [, text, target] = /^(.+)=\s*(\w+)$/s.exec(argument) ?? [];
    if (text === undefined || target === undefined || !targets.includes(target)) {
      throw new InvalidArgumentError(`After "=" must come one of: ${targetList}.`);
    }
    return [...(previous ?? []), { text, target }];
  }

  return new Option(flags, `read ${subject} as one of: ${targetList}; repeatable`).argParser(
    appendAlias,
  );
}

function parseEncoding(label: string): string {
  try {
    return new TextDecoder(label).encoding;
  } catch {
    throw new InvalidArgumentError('It must be an encoding such as windows-1252 or utf-16le.');
  }
}
