import * as z from 'zod/mini';

import { e164Field, extensionField, idField, nameField, regionField } from './fields';

const serviceCode = z.string().check(z.regex(/^[\d*#]{1,12}$/));

/** The tenant's document. */
export const companySchema = z.object({
  id: idField,
  name: nameField,
  region: regionField,
  mainNumber: e164Field,
  /** How an outside number goes to the phone system. */
  dialForm: z.enum(['e164', 'national']),
  /** Digits that reach an outside line, such as 9; empty when there are none. */
  outsidePrefix: z.string().check(z.regex(/^\d{0,3}$/)),
  /** The administrator's additions to the region's own emergency numbers. */
  emergencyNumbers: z.array(z.string().check(z.regex(/^\d{2,15}$/))),
  serviceCodes: z.object({ voicemail: serviceCode, echo: serviceCode }),
  conferenceRooms: z.array(extensionField),
  conferenceDialIn: z.nullable(e164Field),
  /** Countries, beside the region, that the phone system may ring for the app. */
  allowedCountries: z.array(regionField),
  plan: z.string(),
  features: z.object({
    /** The phone system runs our dialplan, so it enforces PINs and reports missed calls. */
    dialplan: z.boolean(),
    guestDialOut: z.boolean(),
    mobileFallback: z.boolean(),
  }),
});
export type Company = z.infer<typeof companySchema>;
