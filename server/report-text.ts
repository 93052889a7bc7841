import type { Report, Tally } from './report.ts';

type Cell = string | number;

const percent = (part: number, whole: number): string => `${((100 * part) / whole).toFixed(1)} %`;

/**
 * Anyone can send an id. In quotes and in the last column it cannot pass for the report's own words,
 * shift a figure, or begin a formula in a spreadsheet.
 */
const quoted = (id: string): string => JSON.stringify(id);

function section(title: string, header: string[], rows: Cell[][]): string {
  if (rows.length === 0) return `${title}\n  None`;
  const table = [header, ...rows.map((row) => row.map(String))];
  const widths = header.map((_, column) => Math.max(...table.map((row) => row[column]?.length ?? 0)));
  const lines = table.map((row) => row.map((cell, column) => cell.padEnd(widths[column] ?? 0)).join('  '));
  return [title, ...lines.map((line) => `  ${line.trimEnd()}`)].join('\n');
}

function headline({ answers, wrong }: Tally): string {
  if (answers === 0) return 'Right warnings: no answers yet';
  return `Right warnings: ${percent(answers - wrong, answers)} (${answers - wrong} of ${answers})`;
}

const wrongRows = (worst: Report['worstHazards']): Cell[][] =>
  worst.map(({ id, answers, wrong }) => [wrong, answers, quoted(id)]);

export function formatReport(report: Report): string {
  const byType = report.missesByType.map(({ type, misses }) => [misses, type]);
  const byStation = report.missesByStation.map(({ id, types, misses }) => [
    misses,
    types.join(', '),
    id === null ? 'no station' : quoted(id),
  ]);
  return [
    headline(report.total),
    section('Hazards most often wrong', ['Wrong', 'Answers', 'Hazard'], wrongRows(report.worstHazards)),
    section('Stations most often wrong', ['Wrong', 'Answers', 'Station'], wrongRows(report.worstStations)),
    section('Misses by type', ['Misses', 'Type'], byType),
    section('Stations with the most misses nearby', ['Misses', 'Types', 'Station'], byStation),
  ].join('\n\n');
}
