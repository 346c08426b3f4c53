export const MAX_NAME_LENGTH = 40;

function normaliseName(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

export function isSameName(first: string, second: string): boolean {
  return normaliseName(first) === normaliseName(second);
}

function appendSuffix(name: string, suffix: string): string {
  // Removing whole code points keeps a surrogate pair intact.
  const codePoints = Array.from(name);
  while (codePoints.join('').length + suffix.length > MAX_NAME_LENGTH) {
    codePoints.pop();
  }

  return codePoints.join('').trimEnd() + suffix;
}

/** Returns the first of "Name copy", "Name copy 2", ... that is not in `existingNames`. */
export function createCopyName(name: string, existingNames: string[]): string {
  const baseName = name.replace(/ copy( \d+)?$/, '');

  for (let copyNumber = 1; ; copyNumber += 1) {
    const copyName = appendSuffix(baseName, copyNumber === 1 ? ' copy' : ` copy ${copyNumber}`);
    if (!existingNames.some(existingName => isSameName(existingName, copyName))) {
      return copyName;
    }
  }
}
