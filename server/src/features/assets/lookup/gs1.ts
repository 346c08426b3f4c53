const GROUP_SEPARATOR = '\x1d';
const SERIAL_IDENTIFIER = '21';
const ITEM_NUMBER_ELEMENT = /01\d{14}/;

// Optional symbology identifier, such as "]d2", which keyboard scanners can send first.
const SYMBOLOGY_PREFIX = /^\][A-Za-z]\d/;

// The elements that have a predefined length, and therefore no separator after them.
const FIXED_LENGTH_ELEMENTS = /^(00\d{18}|0[1-3]\d{14}|1[1-9]\d{6}|20\d{2}|3[1-6]\d{8}|41\d{14})+/;

/** Returns the serial number (application identifier 21) of a GS1 element string. */
export function extractGs1Serial(value: string): string | undefined {
  // GS1 allows a serial only with an item number. Without one, "21..." is ordinary text.
  if (!ITEM_NUMBER_ELEMENT.test(value)) {
    return undefined;
  }

  return value
    .replace(SYMBOLOGY_PREFIX, '')
    .split(GROUP_SEPARATOR)
    .map(segment => segment.replace(FIXED_LENGTH_ELEMENTS, ''))
    .find(element => element.startsWith(SERIAL_IDENTIFIER))
    ?.slice(SERIAL_IDENTIFIER.length);
}
