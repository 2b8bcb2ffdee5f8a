/** Rows as text, in aligned columns. An empty cell shows a dash. */
export function table(rows: (string | null)[][]): string {
  const filled = rows.map((row) => row.map((cell) => cell || '-'));
  const widths: number[] = [];
  for (const row of filled) row.forEach((cell, at) => (widths[at] = Math.max(widths[at] ?? 0, cell.length)));
  const padded = filled.map((row) => row.map((cell, at) => cell.padEnd(widths[at] ?? 0)));
  return padded.map((row) => row.join('  ').trimEnd()).join('\n');
}
