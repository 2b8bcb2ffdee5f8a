import { stripVTControlCharacters } from 'node:util';

import * as z from 'zod/mini';

import { toE164 } from '@/contracts/dialling';
import { extensionField, nameField } from '@/contracts/fields';
import { LIMITS } from '@/contracts/limits';
import { passwordField } from '@/contracts/provisioning';
import type { ExtensionEntry } from '@/functions/src/extensions/import.rules';

import type { Cells } from './columns';

/** What a spreadsheet makes of digits. Some may be lost by then, so neither is turned back. */
const NUMBER_FORMS = [
  { form: 'scientific notation', pattern: /^\+?\d+([.,]\d+)?E\+\d+$/i },
  { form: 'a decimal number', pattern: /^\+?\d+[.,]00?$/ },
];
const emailField = z.email({ pattern: z.regexes.unicodeEmail }).check(
  z.maxLength(LIMITS.emailLength),
  // One address: a setup code must not go to a second one that hides behind a comma.
  z.regex(/^[^,;:<>()]+\.[^,;:<>()@.]+$/),
);
const sipUsernameField = z.string().check(z.regex(/^[\w.+@!~*'-]{1,64}$/));

/** Quotes that CSV leaves in a cell: those after a space, and a spreadsheet's ="0303" for leading zeros. */
function unwrapped(cell = ''): string {
  return /^\s*[\s=]"(.*)"$/.exec(cell.trimEnd())?.[1]?.replaceAll('""', '"') ?? cell.trim();
}

export function tidyText(cell?: string): string {
  return stripVTControlCharacters(unwrapped(cell))
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize('NFC');
}

/** The part of `"Name" <part>` that counts, without the apostrophe that marks a spreadsheet's text. */
function bare(cell?: string): string {
  const text = tidyText(cell).normalize('NFKC').replace(/^'/, '');
  return /<([^<>]*)>$/.exec(text)?.[1]?.trim() ?? text;
}

/** Beside a surname column, "Name" may hold the whole name or only the first. */
function nameOf(cells: Cells): string {
  const [name = '', first = '', last = ''] = [cells.name, cells.firstName, cells.lastName].map(tidyText);
  return name && name.includes(last) ? name : `${first || name} ${last}`.trim();
}

const fitting = (schema: z.ZodMiniType<string>) => (text: string) => schema.safeParse(text).data;

/** A cause never quotes a cell: in a row that has slipped, any cell may hold the SIP password. */
export function readEntry(cells: Cells, region: string): { entry: ExtensionEntry } | { causes: string[] } {
  const causes: string[] = [];

  function read(
    label: string,
    text: string,
    parse: (text: string) => string | null | undefined,
    fault: string,
    required = false,
  ): string | null {
    const damaged = NUMBER_FORMS.find(({ pattern }) => pattern.test(text));
    const value = text && !damaged ? parse(text) : null;
    if (value) return value;
    if (damaged) {
      causes.push(`a spreadsheet turned the ${label} into ${damaged.form} (format it as text and retype it)`);
    } else if (text || required) causes.push(`the ${label} ${text ? fault : 'is missing'}`);
    return null;
  }

  const tooLong = (limit: number): string => `is longer than ${limit} characters`;

  const extension = read(
    'extension',
    bare(cells.extension),
    fitting(extensionField),
    'is not 2 to 6 digits',
    true,
  );
  const name = read('name', nameOf(cells), fitting(nameField), tooLong(LIMITS.nameLength), true);
  const details = {
    email: read('e-mail', bare(cells.email), fitting(emailField), 'is not one e-mail address'),
    callerIdNumber: read(
      'caller ID',
      bare(cells.callerId),
      (text) => toE164(text, region),
      `is not a whole phone number, read for the region ${region}`,
    ),
    sipUsername: read(
      'SIP login name',
      tidyText(cells.sipUsername),
      fitting(sipUsernameField),
      'is too long, or has a space or a sign that SIP does not allow',
    ),
    password: read(
      'SIP password',
      unwrapped(cells.password),
      fitting(passwordField),
      tooLong(LIMITS.passwordLength),
    ),
  };
  return extension && name && causes.length === 0 ? { entry: { extension, name, ...details } } : { causes };
}
