import fc from 'fast-check';

import { clientFormSchema } from '@/contracts/client-form';
import { clientSchema } from '@/contracts/clients';
import { editOf, formOf } from '@/src/domains/clients/clients.rules';

import { aClient } from '../../support/sample-people';
import { sampleCompany } from '../../support/sample-session';

const schema = clientFormSchema(sampleCompany);
const phones = (...numbers: string[]) => numbers.map((number) => ({ label: 'Work', number }));
const form = (changes) => ({ ...formOf({ name: 'Ana', phones: phones('+12025550123') }, 'US'), ...changes });
const problems = (changes) =>
  schema.safeParse(form(changes)).error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);

test('what is typed becomes what is stored', () => {
  const typed = {
    name: ' Ana\n\u202e Ruiz ',
    company: '  ',
    phones: phones('', '202.555.0123', '011 44 20 7946 0018'),
    email: ' ana@example.com ',
    note: ' two\nlines ',
  };
  expect(schema.parse(typed)).toEqual({
    name: 'Ana Ruiz',
    company: null,
    phones: phones('+12025550123', '+442079460018'),
    email: 'ana@example.com',
    note: 'two\nlines',
  });
});

test.each([
  [{ name: ' ', phones: phones(' ', '') }, ['name: nameMissing', 'phones.0.number: phoneMissing']],
  [{ name: 'a'.repeat(121), company: '😀'.repeat(61) }, ['name: nameTooLong', 'company: nameTooLong']],
  [
    { phones: phones('555 0123', '', '911') },
    ['phones.0.number: phoneInvalid', 'phones.2.number: phoneInvalid'],
  ],
  [{ phones: phones('202-555-0123 ext. 45') }, ['phones.0.number: phoneHasKeys']],
  [{ phones: phones('2025550123', '+1 202 555 0123') }, ['phones.1.number: phoneRepeated']],
  [{ email: 'ana@example', note: 'a'.repeat(2001) }, ['email: emailInvalid', 'note: noteTooLong']],
])('each problem is named at its field (%#)', (changes, expected) => {
  expect(problems(changes)).toEqual(expected);
});

test('whatever the form accepts can be stored, and opening and saving it changes nothing', () => {
  const number = fc.oneof(fc.stringMatching(/^\+[1-9]\d{8,12}$/), fc.stringMatching(/^\(20\d\) 555-\d{4}$/));
  const text = fc.string({ unit: 'binary', maxLength: 70 });
  fc.assert(
    fc.property(text, text, fc.array(number, { minLength: 1, maxLength: 2 }), (name, note, numbers) => {
      const { data } = schema.safeParse(form({ name, company: note, note, phones: phones(...numbers) }));
      fc.pre(!!data);
      const client = clientSchema.parse({ ...aClient('x', []), ...data });
      expect(editOf(client, client, schema.parse(formOf(client, 'US')), 2)).toBeNull();
    }),
    { seed: 3, numRuns: 300 },
  );
});

test('an edit carries only what the user changed, over the newest version', () => {
  const opened = aClient('Ana', ['+12025550123']);
  const current = { ...opened, note: 'From another phone' };
  const reordered = [{ number: '+12025550123', label: 'Work' }];
  expect(editOf(current, opened, { ...opened, phones: reordered, company: 'Acme' }, 9)).toEqual({
    kind: 'client',
    client: { ...current, company: 'Acme', updatedAt: 9 },
    changed: ['company'],
  });
});
