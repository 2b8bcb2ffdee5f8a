import type { AddressBook } from '@/src/ports/device.port';

/** A browser has no address book, and its contacts permission says so. */
export function createAddressBook(): AddressBook {
  return { read: async () => [] };
}
