import type { Writable } from 'node:stream';
import Table from 'cli-table3';

export function writeLine(stream: Writable, text: string): void {
  stream.write(`${text}\n`);
}

export function formatNumber(value: number): string {
  return value.toLocaleString('en-GB');
}

/** `noun` is singular and has a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatTable(headers: string[], rows: (string | null)[][]): string {
  const table = new Table({ head: headers, style: { head: [], border: [], compact: true } });
  table.push(...rows);
  return table.toString();
}

/** Formats the examples section of a command's help. */
export function formatExamples(...commandLines: string[]): string {
  return ['\nExamples:', ...commandLines.map(line => `  npm run admin -- ${line}`)].join('\n');
}
