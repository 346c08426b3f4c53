import { unescape } from 'node:querystring';

// Path segments and parameter names that other systems put before an asset's code or serial.
const CODE_KEY = /^(ht|bytag|a|21|(asset[_-]?)?(tag|code)|serial|sn)$/i;

// Elsewhere, a plain number is the other system's row id, which equals a code only by chance.
const ROW_ID = /^[1-9]\d*$/;

/** Returns the parts of an http(s) URL that may be an asset's code. The URL is never requested. */
export function extractUrlCodes(value: string): string[] {
  if (!/^https?:\/\//i.test(value) || !URL.canParse(value)) {
    return [];
  }

  const { pathname, hash, searchParams } = new URL(value);
  const segments = `${pathname}${hash}`
    .split(/[/#]/)
    .filter(segment => segment !== '')
    .map(segment => unescape(segment));
  const parameters = [...searchParams];

  const keyedValues = [
    ...segments.filter((_segment, index) => CODE_KEY.test(segments[index - 1] ?? '')),
    ...parameters.filter(([name]) => CODE_KEY.test(name)).map(([, parameter]) => parameter),
  ];
  if (keyedValues.length > 0) {
    return keyedValues;
  }

  return [...segments.slice(-1), ...searchParams.values()].filter(part => !ROW_ID.test(part));
}
