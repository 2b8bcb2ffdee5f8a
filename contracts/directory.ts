import * as z from 'zod/mini';

import { extensionField, idField, nameField } from './fields';

/** Someone who left stays listed as inactive, so that old conversations keep their name. */
export const colleagueSchema = z.object({
  id: idField,
  tenantId: idField,
  name: nameField,
  extension: extensionField,
  active: z.boolean(),
});
export type Colleague = z.infer<typeof colleagueSchema>;
