// A spreadsheet evaluates a cell that starts with =, +, - or @, unless an apostrophe comes first.
// Text that already looks escaped is escaped again, so that unescaping restores it exactly.
const FORMULA_PATTERN = /^['`]*\s*[=+\-@]/;

export function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

/** Also removes a backtick, which some other asset systems escape with. */
export function unescapeFormula(text: string): string {
  return /^['`]/.test(text) && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
