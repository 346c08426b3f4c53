import { ASSET_CONDITIONS, type AssetCondition } from '../../../domain/fields.js';
import { createAliasLookup, listAliases, type Alias } from '../aliases.js';
import { quoteValue } from '../problems.js';
import { InvalidCellError } from './InvalidCellError.js';

const CONDITION_ALIASES = listAliases(ASSET_CONDITIONS, {
  new: ['Brand New', 'Unused'],
  good: ['Excellent', 'Very Good'],
  fair: ['Average'],
  poor: ['Bad', 'Very Poor'],
  broken: ['Faulty', 'Not Working'],
});

/** `overrides` come from --condition-map. */
export function createConditionParser(
  overrides: Alias<AssetCondition>[],
): (text: string) => AssetCondition {
  const findCondition = createAliasLookup([...CONDITION_ALIASES, ...overrides]);

  return text => {
    const condition = findCondition(text);
    if (condition === undefined) {
      throw new InvalidCellError(
        `is not a known condition. Pass --condition-map ${quoteValue(`${text}=CONDITION`)} ` +
          `with one of ${ASSET_CONDITIONS.join(', ')}.`,
      );
    }
    return condition;
  };
}
