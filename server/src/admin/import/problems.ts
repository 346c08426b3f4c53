import { formatCount } from '../cli/output.js';
import { MAX_PROBLEM_COUNT } from './limits.js';

const MAX_ROWS_PER_CAUSE = 5;
const MAX_LISTED_CAUSES = 50;
const MAX_QUOTED_LENGTH = 60;

export interface Problem {
  rowNumber: number;
  /** Undefined when the problem concerns the whole row. */
  cell?: { header: string; value: string };
  /** Completes a sentence about the cell's value, or about the row. */
  reason: string;
}

/** Shortens a value from the file, and escapes the control characters that a terminal would obey. */
export function quoteValue(value: string): string {
  return JSON.stringify(
    value.length > MAX_QUOTED_LENGTH ? `${value.slice(0, MAX_QUOTED_LENGTH)}…` : value,
  );
}

/** Lists the problems by cause, so that one fault on many rows does not hide the others. */
export function formatProblems(problems: Problem[]): string {
  const quantifier = problems.length >= MAX_PROBLEM_COUNT ? 'at least ' : '';
  const heading = `Nothing was imported. The file has ${quantifier}${formatCount(problems.length, 'problem')}:`;

  const groups = groupByCause(problems);
  const lines = groups.slice(0, MAX_LISTED_CAUSES).flatMap(formatGroup);
  const unlistedCount = groups.slice(MAX_LISTED_CAUSES).flat().length;
  if (unlistedCount > 0) {
    lines.push(`…and ${formatCount(unlistedCount, 'other problem')}.`);
  }
  return [heading, ...lines].join('\n  ');
}

function groupByCause(problems: Problem[]): Problem[][] {
  const groups = new Map<string, Problem[]>();

  for (const problem of problems.toSorted((first, second) => first.rowNumber - second.rowNumber)) {
    const cause = JSON.stringify([problem.cell?.header, problem.reason]);
    groups.set(cause, [...(groups.get(cause) ?? []), problem]);
  }
  return [...groups.values()];
}

function formatGroup(problems: Problem[]): string[] {
  const lines = problems.slice(0, MAX_ROWS_PER_CAUSE).map(formatProblem);
  const unlistedCount = problems.length - lines.length;

  return unlistedCount > 0
    ? [...lines, `…and the same in ${formatCount(unlistedCount, 'more row')}.`]
    : lines;
}

function formatProblem({ rowNumber, cell, reason }: Problem): string {
  if (!cell) {
    return `Row ${rowNumber} ${reason}`;
  }

  const position = `Row ${rowNumber}, column ${quoteValue(cell.header)}`;
  return cell.value === ''
    ? `${position} ${reason}`
    : `${position}: ${quoteValue(cell.value)} ${reason}`;
}
