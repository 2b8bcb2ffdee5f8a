import { isEmail, readPhone, tidyLine } from '@/contracts/client-form';
import type { Client, ClientDetails } from '@/contracts/clients';
import type { DialRules } from '@/contracts/dialling';
import { cutTo } from '@/contracts/fields';
import { LIMITS } from '@/contracts/limits';
import type { AddressBookEntry } from '@/src/ports/device.port';

import { fold } from './search.rules';

/** The first two reasons leave out the whole entry; the others only the numbers listed. */
export interface Skip {
  name: string;
  reason: 'noName' | 'noValidPhone' | 'invalidPhone' | 'tooManyPhones';
  numbers: string[];
}

export interface ImportPlan {
  added: ClientDetails[];
  /** Clients that an entry repeats, with what they hold after the merge. */
  extended: { client: Client; details: ClientDetails }[];
  merged: number;
  skipped: Skip[];
}

const clip = (text: string, length: number): string => cutTo(tidyLine(text), length);

function readEntry(entry: AddressBookEntry, rules: DialRules, plainLabel: string): [ClientDetails, string[]] {
  const phones: ClientDetails['phones'] = [];
  const invalid: string[] = [];
  // A phone holds only E.164, so "ext. 45" is kept in the note.
  const withKeys: string[] = [];
  for (const phone of entry.phones) {
    const dialled = readPhone(phone.number, rules);
    const label = clip(
      phone.label.replace(/^./, (first) => first.toUpperCase()),
      LIMITS.labelLength,
    );
    if (dialled.kind === 'external') {
      phones.push({ label: label || plainLabel, number: dialled.number });
      if (dialled.afterAnswer) withKeys.push(phone.number);
    } else if (dialled.kind !== 'empty') invalid.push(phone.number);
  }
  const company = clip(entry.company ?? '', LIMITS.nameLength);
  const email = tidyLine(entry.email ?? '');
  const details = {
    // A shop or an office is often saved under its company alone.
    name: clip(entry.name, LIMITS.nameLength) || company,
    company: company || null,
    phones,
    email: isEmail(email) ? email : null,
    note: clip(withKeys.join('; '), LIMITS.noteLength) || null,
  };
  return [details, invalid];
}

/** Two records are one person when two facts agree. One is too few: namesakes and switchboards are common. */
function likenessesOf({ name, company, phones, email }: ClientDetails): string[] {
  const who = fold(name).split(' ').sort().join(' ');
  const mail = email?.toLowerCase();
  const numbers = phones.map((phone) => phone.number);
  return [
    ...[...numbers, mail, company && fold(company)].flatMap((fact) => (fact ? `${who}\n${fact}` : [])),
    ...(mail ? numbers.map((number) => `${mail}\n${number}`) : []),
  ];
}

/** Adds what `held` lacks and overwrites nothing. Returns the numbers that found no room. */
function mergeInto(held: ClientDetails, repeat: ClientDetails): string[] {
  const phones = new Map(held.phones.map((phone) => [phone.number, phone]));
  for (const phone of repeat.phones) if (!phones.has(phone.number)) phones.set(phone.number, phone);
  held.phones = [...phones.values()].slice(0, LIMITS.phonesPerClient);
  held.company ??= repeat.company;
  held.email ??= repeat.email;
  if (repeat.note && !held.note?.includes(repeat.note)) {
    held.note = `${held.note ?? ''}\n${repeat.note}`.trim().slice(0, LIMITS.noteLength);
  }
  return [...phones.keys()].slice(LIMITS.phonesPerClient);
}

export function planImport(
  entries: readonly AddressBookEntry[],
  clients: readonly Client[],
  rules: DialRules,
  plainLabel: string,
): ImportPlan {
  const existing = clients.map((client) => ({ client, details: { ...client } }));
  const holders = new Map<string, ClientDetails>();
  const remember = (details: ClientDetails, holder = details): void =>
    likenessesOf(details).forEach((likeness) => holders.set(likeness, holder));
  existing.forEach(({ details }) => remember(details));

  const added: ClientDetails[] = [];
  const repeated: ClientDetails[] = [];
  const skipped: Skip[] = [];
  for (const entry of entries) {
    const [details, invalid] = readEntry(entry, rules, plainLabel);
    const { name } = details;
    if (name === '' || details.phones.length === 0) {
      const numbers = entry.phones.map((phone) => phone.number);
      skipped.push({ name, reason: name === '' ? 'noName' : 'noValidPhone', numbers });
      continue;
    }
    const known = likenessesOf(details)
      .map((likeness) => holders.get(likeness))
      .find(Boolean);
    const holder = known ?? { ...details, phones: [] };
    (known ? repeated : added).push(holder);
    const surplus = mergeInto(holder, details);
    remember(details, holder);
    if (invalid.length > 0) skipped.push({ name, reason: 'invalidPhone', numbers: invalid });
    if (surplus.length > 0) skipped.push({ name, reason: 'tooManyPhones', numbers: surplus });
  }

  const touched = new Set(repeated);
  const extended = existing.filter(({ details }) => touched.has(details));
  return { added, extended, merged: repeated.length, skipped };
}
