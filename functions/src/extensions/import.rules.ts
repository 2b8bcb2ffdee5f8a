import { randomUUID } from 'node:crypto';

import type { Company } from '@/contracts/company';
import { LIMITS } from '@/contracts/limits';

import { reservedNumbersOf } from '../companies/company.rules';
import type { Extension } from './extension.store';

/** One person of a list. What it leaves out or empty stays as it was. */
export interface ExtensionEntry extends Pick<Extension, 'extension' | 'name'> {
  email?: string | null;
  callerIdNumber?: string | null;
  sipUsername?: string | null;
  role?: Extension['role'] | null;
  password?: string | null;
  /** Said outright, since a name such as "Front Desk" stays when its holder changes. */
  isAnotherPerson?: boolean;
}

/** What a changed name or e-mail means: the same person, or a new one. */
export type HolderChange = 'rename' | 'reassign';

/** A first e-mail address for a known name is no sign of another person. */
export function mayBeAnotherPerson(
  before: Extension,
  { name, email, isAnotherPerson }: ExtensionEntry,
): boolean {
  const emailChanged = !!email && !!before.email && email.toLowerCase() !== before.email.toLowerCase();
  return isAnotherPerson || name !== before.name || emailChanged;
}

const personOf = ({ name, email }: ExtensionEntry): string => (email ? `${name} <${email}>` : name);
const withoutZeros = ({ extension, name }: ExtensionEntry): string => `${Number(extension)} ${name}`;

/** A sentence for each thing that the administrator must settle before these entries are written. */
export function obstaclesTo(
  entries: ExtensionEntry[],
  company: Company,
  holders: Extension[],
  holderChange?: HolderChange,
): string[] {
  const held = new Map(holders.map((holder) => [holder.extension, holder]));
  const twins = new Map(holders.map((holder) => [withoutZeros(holder), holder.extension]));
  const added = entries.filter((entry) => !held.has(entry.extension));
  if (held.size + added.length > LIMITS.colleagues) {
    return [`A company can have at most ${LIMITS.colleagues} extensions.`];
  }

  const reserved = new Map(reservedNumbersOf(company));
  const clashes = added.flatMap((entry) => {
    const { extension, name } = entry;
    const twin = twins.get(withoutZeros(entry));
    if (twin)
      return `${name} has extension ${twin}, not ${extension}. Did a spreadsheet drop a leading zero?`;
    return reserved.has(extension) ? `Extension ${extension} is ${reserved.get(extension)}.` : [];
  });
  const changes = entries.flatMap((entry) => {
    const before = held.get(entry.extension);
    return before && !holderChange && mayBeAnotherPerson(before, entry)
      ? `Extension ${entry.extension} was ${personOf(before)} and is now ${personOf(entry)}.`
      : [];
  });
  if (changes.length > 0) changes.push('Add --rename for the same person, or --reassign for a new one.');
  return [...clashes, ...changes];
}

/** The line's number and login name stay with the extension. Nothing personal is inherited. */
export function newHolder({ extension, name }: ExtensionEntry, before: Extension | null): Extension {
  return {
    extension,
    uid: randomUUID(),
    name,
    email: null,
    callerIdNumber: before?.callerIdNumber ?? null,
    sipUsername: before?.sipUsername ?? extension,
    role: 'employee',
    setupTokenHash: null,
  };
}

export function withEntry(holder: Extension, entry: ExtensionEntry, mainNumber: string): Extension {
  const callerIdNumber = entry.callerIdNumber ?? holder.callerIdNumber;
  return {
    ...holder,
    name: entry.name,
    email: entry.email ?? holder.email,
    callerIdNumber: callerIdNumber === mainNumber ? null : callerIdNumber,
    sipUsername: entry.sipUsername ?? holder.sipUsername,
    role: entry.role ?? holder.role,
  };
}
