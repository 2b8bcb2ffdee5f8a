import * as z from 'zod/mini';

import { clientSchema, type ClientDetails } from './clients';
import { classifyDialled, toE164, type Dialled, type DialRules } from './dialling';

export type ClientProblem =
  | 'nameMissing'
  | 'nameTooLong'
  | 'phoneMissing'
  | 'phoneInvalid'
  | 'phoneHasKeys'
  | 'phoneRepeated'
  | 'emailInvalid'
  | 'noteTooLong';

/** A client as it is typed: phones in any usual form, and empty text for what is absent. */
export type ClientForm = { [Field in keyof ClientDetails]: NonNullable<ClientDetails[Field]> };
type Phones = ClientDetails['phones'];

const stored = clientSchema.shape;

/** One line of text, without the controls that would break a row or turn its neighbours around. */
export function tidyLine(text: string): string {
  return text
    .replace(/[\u200b\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

export function isEmail(text: string): boolean {
  return stored.email.safeParse(text).success && /^[^\s@<>,;]+@([^\s@<>,;.]+\.)+[^\s@<>,;.]+$/.test(text);
}

/** Stray zeros can give a number that would be read as another when it is dialled, so that counts as invalid. */
export function readPhone(number: string, rules: DialRules): Dialled {
  const dialled = classifyDialled(number, rules);
  const unsteady = dialled.kind === 'external' && toE164(dialled.number, rules.region) !== dialled.number;
  return unsteady ? { kind: 'invalid' } : dialled;
}

const rule = <Value>(holds: (value: Value) => boolean, problem: ClientProblem): z.core.$ZodCheck<Value> =>
  z.refine<Value>(holds, { error: problem, abort: true });

const storable = (field: z.ZodMiniType, problem: ClientProblem): z.core.$ZodCheck<unknown> =>
  rule((value) => field.safeParse(value).success, problem);

const typed = <Value>(read: (text: string) => Value): z.ZodMiniType<Value, string> =>
  z.pipe(z.string(), z.transform(read));

function readPhones(
  rows: Phones,
  rules: DialRules,
  refuse: (row: number, problem: ClientProblem) => void,
): Phones {
  if (rows.every(({ number }) => number.trim() === '')) refuse(0, 'phoneMissing');
  const phones: Phones = [];
  rows.forEach(({ label, number }, row) => {
    const dialled = readPhone(number, rules);
    if (dialled.kind === 'empty') return;
    if (dialled.kind !== 'external') refuse(row, 'phoneInvalid');
    else if (dialled.afterAnswer) refuse(row, 'phoneHasKeys');
    else if (phones.some((phone) => phone.number === dialled.number)) refuse(row, 'phoneRepeated');
    else phones.push({ label, number: dialled.number });
  });
  return phones;
}

/** Turns what was typed into what is stored. Each issue's message is a `ClientProblem`. */
export function clientFormSchema(rules: DialRules): z.ZodMiniType<ClientDetails, ClientForm> {
  const optionalLine = typed((text) => tidyLine(text) || null);
  return z.object({
    name: typed(tidyLine).check(rule(Boolean, 'nameMissing'), storable(stored.name, 'nameTooLong')),
    company: optionalLine.check(storable(stored.company, 'nameTooLong')),
    phones: z.pipe(
      z.array(z.object({ label: z.string(), number: z.string() })),
      z.transform((rows, { issues }) =>
        readPhones(rows, rules, (row, message) =>
          issues.push({ code: 'custom', message, path: [row, 'number'], input: rows }),
        ),
      ),
    ),
    email: optionalLine.check(rule((email) => email === null || isEmail(email), 'emailInvalid')),
    note: typed((text) => text.trim() || null).check(storable(stored.note, 'noteTooLong')),
  });
}
