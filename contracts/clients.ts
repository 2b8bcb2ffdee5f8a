import * as z from 'zod/mini';

import { e164Field, idField, nameField, textField, timeField } from './fields';
import { LIMITS } from './limits';

export const CLIENT_FIELDS = ['name', 'company', 'phones', 'email', 'note'] as const;

export const clientSchema = z.object({
  id: idField,
  ownerId: idField,
  name: nameField,
  company: z.nullable(nameField),
  phones: z
    .array(z.object({ label: textField(LIMITS.labelLength), number: e164Field }))
    .check(z.minLength(1), z.maxLength(LIMITS.phonesPerClient)),
  email: z.nullable(textField(LIMITS.emailLength)),
  note: z.nullable(textField(LIMITS.noteLength)),
  createdAt: timeField,
  updatedAt: timeField,
});
export type Client = z.infer<typeof clientSchema>;
/** What the user decides about a client. */
export type ClientDetails = Pick<Client, (typeof CLIENT_FIELDS)[number]>;
