import { Contact, ContactField } from 'expo-contacts';

import type { AddressBook } from '@/src/ports/device.port';

export function createAddressBook(): AddressBook {
  return {
    async read() {
      const contacts = await Contact.getAllDetails([
        ContactField.FULL_NAME,
        ContactField.COMPANY,
        ContactField.EMAILS,
        ContactField.PHONES,
      ] as const);
      return contacts.map(({ id, fullName, company, emails, phones }) => ({
        id,
        name: fullName ?? '',
        company: company || null,
        email: emails?.[0]?.address || null,
        phones: (phones ?? []).flatMap(({ label, number }) => (number ? { label: label ?? '', number } : [])),
      }));
    },
  };
}
