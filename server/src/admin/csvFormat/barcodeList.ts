// The barcode_values cell separates its values with |. Within a value, \ escapes | and itself.
const LIST_ITEM_PATTERN = /(?:\\[\\|]|[^|])+/g;

export function joinBarcodes(barcodes: string[]): string {
  return barcodes.map(barcode => barcode.replace(/[\\|]/g, '\\$&')).join('|');
}

export function splitBarcodes(text: string): string[] {
  const items = text.match(LIST_ITEM_PATTERN) ?? [];
  return items.map(item => item.replace(/\\([\\|])/g, '$1').trim()).filter(item => item !== '');
}
