import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

import Papa from 'papaparse';

import { Failure } from '@/contracts/failures';
import { LIMITS } from '@/contracts/limits';
import type { ExtensionEntry } from '@/functions/src/extensions/import.rules';

import { readHeader, type Header } from './columns';
import { readEntry } from './read-entry';

const DELIMITERS = [',', ';', '\t', '|'];
/** Titles and notes may stand above the header, but only so far down. */
const HEADER_WITHIN = { rows: 50, characters: 64 * 1024 };
/** Far more than any export's row. Tidying a cell takes many times its size in memory. */
const LONGEST_ROW_KB = 256;
const COMMENT = /^#(?!\d)/;

type Warn = (text: string) => void;

const refusal = (message: string): Failure => new Failure('invalid_request', message);

function findDelimiter(text: string): string {
  const top = text.slice(0, HEADER_WITHIN.characters);
  const found = DELIMITERS.find((delimiter) =>
    Papa.parse<string[]>(top, { delimiter, preview: HEADER_WITHIN.rows }).data.some(readHeader),
  );
  if (found) return found;
  throw refusal('The list needs a header row with "extension" and "name" (or 3CX\'s Number and FirstName).');
}

function damageOf(badQuotes: boolean, length: number): string | null {
  if (badQuotes) return 'a quotation mark is not closed, or not doubled inside its cell';
  return length > LONGEST_ROW_KB * 1024 ? `it is longer than ${LONGEST_ROW_KB} KB` : null;
}

/** Visits each row that holds something, with the line that it begins on. */
function eachRow(text: string, visit: (cells: string[], line: number, damage: string | null) => void): void {
  let line = 1;
  let offset = 0;
  Papa.parse<string[]>(text, {
    delimiter: findDelimiter(text),
    newline: '\n',
    // The fast mode splits the whole text before the first row, so no limit could stop it early.
    fastMode: false,
    step({ data: cells, errors, meta }) {
      const filled = cells.filter((cell) => cell.trim() !== '');
      const isComment = filled.length === 1 && COMMENT.test(cells[0] ?? '');
      if (filled.length > 0 && !isComment)
        visit(cells, line, damageOf(errors.length > 0, meta.cursor - offset));
      for (; offset < meta.cursor; offset += 1) if (text[offset] === '\n') line += 1;
    },
  });
}

/** Gives every entry, or throws one `Failure` that names every bad row by line and cause. */
export function parseExtensionList(text: string, region: string, warn?: Warn): ExtensionEntry[] {
  const entries: ExtensionEntry[] = [];
  const faults: string[] = [];
  const firstLines = new Map<string, number>();
  const missed = new Set<string>();
  let header: Header | null = null;

  function keep<Row>(rows: Row[], row: Row): void {
    if (entries.length + faults.length >= LIMITS.extensionListRows) {
      throw new Failure('limit_reached', `A list can have at most ${LIMITS.extensionListRows} rows.`);
    }
    rows.push(row);
  }

  eachRow(text.replace(/^\ufeff+/, '').replace(/\r+\n?/g, '\n'), (cells, line, damage) => {
    const fault = (cause: string): void => keep(faults, `Line ${line}: ${cause}.`);
    if (damage && header) return fault(damage);
    const ours = header?.cellsOf(cells);
    const result = ours && readEntry(ours, region);
    // Lists that were pasted together bring their header again.
    const nextHeader = result && 'entry' in result ? null : readHeader(cells);
    if (nextHeader?.repeated) fault(`there are two columns named "${nextHeader.repeated}"`);
    for (const heading of nextHeader?.missed ?? []) missed.add(`"${heading}"`);
    header = nextHeader ?? header;
    if (nextHeader || !result) return;

    if (header?.isOverrunBy(cells)) return fault('it has more cells than the header (is a quote missing?)');
    // A remark in a column of the company's own is no person.
    if (!Object.values(ours).some((cell) => cell?.trim())) return;
    if ('causes' in result) return fault(result.causes.join('; '));

    const { extension } = result.entry;
    if (firstLines.has(extension))
      return fault(`extension ${extension} is on line ${firstLines.get(extension)} too`);
    firstLines.set(extension, line);
    keep(entries, result.entry);
  });

  if (faults.length > 0) throw refusal([...faults, 'Nothing was written.'].join('\n'));
  if (entries.length === 0) throw refusal('The list has a header but no extensions.');
  if (missed.size > 0)
    warn?.(`No column was read for ${[...missed].join(', ')}. If the list has one, give it that heading.`);
  return entries;
}

function decode(bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw refusal('The list is not UTF-8 text. In a spreadsheet, save it as "CSV UTF-8".');
  }
}

export async function readExtensionList(
  file: string,
  region: string,
  warn?: Warn,
): Promise<ExtensionEntry[]> {
  const bytes = await buffer(createReadStream(file, { end: LIMITS.extensionListBytes })).catch(
    (error: Error) => {
      throw new Failure('not_found', `${file} cannot be read (${error.message}).`);
    },
  );
  if (bytes.length > LIMITS.extensionListBytes) {
    throw new Failure('limit_reached', `A list can be at most ${LIMITS.extensionListBytes / 2 ** 20} MB.`);
  }
  return parseExtensionList(decode(bytes), region, warn);
}
