/** A spelling that files use for one of Tagbeam's own names. */
export interface Alias<Target extends string> {
  text: string;
  target: Target;
}

/** Reduces a header or a status to a key that ignores case, spacing and punctuation. */
export function getAliasKey(text: string): string {
  const lowercaseText = text.normalize('NFKC').toLowerCase().trim();
  const key = lowercaseText
    .replace(/#|(?<!\p{L})(no|nr|num)(?!\p{L})/gu, 'number')
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');

  // Otherwise "✓" and "✗" would share the empty key.
  return key === '' ? lowercaseText : key;
}

/** Lists each target's own name followed by its other spellings. */
export function listAliases<Target extends string>(
  targets: readonly Target[],
  spellings: Record<Target, string[]>,
): Alias<Target>[] {
  return targets.flatMap(target => [target, ...spellings[target]].map(text => ({ text, target })));
}

/** A later alias overrides an earlier one with the same key. */
export function createAliasLookup<Target extends string>(
  aliases: Alias<Target>[],
): (text: string) => Target | undefined {
  const targetsByKey = new Map(aliases.map(({ text, target }) => [getAliasKey(text), target]));
  return text => targetsByKey.get(getAliasKey(text));
}
