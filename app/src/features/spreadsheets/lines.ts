import type {ImportProblem, PreviewRow, StockPreview} from '@coffee/domain';

export type Group = 'waiting' | 'blocked' | 'check' | 'ready' | 'skipped';

/** One row of the sheet as the preview lists it. */
export interface Line {
  row: number;
  name: string;
  group: Group;
  item?: PreviewRow;
  messages: string[];
}

const ORDER: Group[] = ['waiting', 'blocked', 'check', 'ready', 'skipped'];

/** Every row of the sheet, with those that need the owner first. */
export function linesOf({
  rows,
  problems,
  skipped,
  question,
}: StockPreview): Line[] {
  const byRow = new Map<number, ImportProblem[]>();
  for (const problem of problems)
    byRow.set(problem.row, [...(byRow.get(problem.row) ?? []), problem]);
  const messagesOf = (row: number): string[] =>
    byRow.get(row)?.map(problem => problem.message) ?? [];

  const lines: Line[] = [];
  const waiting = new Set<number>();
  for (const [row, [first]] of byRow) {
    if (!first) continue;
    const {name, message, blocking} = first;
    if (message === question?.text) {
      waiting.add(row);
      lines.push({row, name, group: 'waiting', messages: []});
    } else if (blocking) {
      lines.push({row, name, group: 'blocked', messages: messagesOf(row)});
    }
  }
  for (const item of rows) {
    const {row, name, exists} = item;
    if (waiting.has(row)) continue;
    if (exists) {
      const messages = ['Already in your stock list, and stays as it is'];
      lines.push({row, name, group: 'skipped', messages});
    } else {
      const group = byRow.has(row) ? 'check' : 'ready';
      lines.push({row, name, group, item, messages: messagesOf(row)});
    }
  }
  for (const {row, name, message} of skipped)
    lines.push({row, name, group: 'skipped', messages: [message]});
  return lines.sort(
    (a, b) => ORDER.indexOf(a.group) - ORDER.indexOf(b.group) || a.row - b.row,
  );
}
