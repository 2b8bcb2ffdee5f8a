import type { ClientForm } from '@/contracts/client-form';
import { CLIENT_FIELDS, type Client, type ClientDetails } from '@/contracts/clients';
import { formatNumber, toE164 } from '@/contracts/dialling';
import type { Write } from '@/contracts/writes';

/** The local way of writing a number, unless saving that would make it another number. */
function editable(number: string, region: string): string {
  const local = formatNumber(number, region);
  return toE164(local, region) === number ? local : number;
}

export function formOf(client: Partial<ClientDetails>, region: string): ClientForm {
  return {
    name: client.name ?? '',
    company: client.company ?? '',
    phones: client.phones?.map(({ label, number }) => ({ label, number: editable(number, region) })) ?? [],
    email: client.email ?? '',
    note: client.note ?? '',
  };
}

export function creationOf(details: ClientDetails, id: string, ownerId: string, now: number): Write {
  const client = { ...details, id, ownerId, createdAt: now, updatedAt: now };
  return { kind: 'client', client, changed: [...CLIENT_FIELDS] };
}

// Firestore returns a map's keys in any order.
const comparable = (value: unknown): string => JSON.stringify(value, ['label', 'number']);

/**
 * Lays over `current` only what the user changed from `opened`, so that another device's edit
 * of a different field survives. Null when nothing changed.
 */
export function editOf(
  current: Client,
  opened: ClientDetails,
  details: ClientDetails,
  now: number,
): Write | null {
  const changed = CLIENT_FIELDS.filter((field) => comparable(opened[field]) !== comparable(details[field]));
  if (changed.length === 0) return null;
  const changes: Partial<ClientDetails> = Object.fromEntries(changed.map((field) => [field, details[field]]));
  return { kind: 'client', client: { ...current, ...changes, updatedAt: now }, changed };
}
