// bwip-js is 1 MB. Metro defers a named import until its first use, but not a default import, so
// the library stays alone in this module and is evaluated when the first Code 128 is drawn.
import bwipjs from 'bwip-js/generic';

/** Returns the alternating widths of bars and spaces, in modules, starting with a bar. */
export function encodeCode128(value: string): number[] {
  const [encoding] = bwipjs.raw('code128', value, {});
  if (!encoding || !('sbs' in encoding)) {
    throw new TypeError(`bwip-js returned no bar widths for value "${value}"`);
  }

  return Array.from(encoding.sbs);
}
