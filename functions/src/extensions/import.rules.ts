import { randomUUID } from 'node:crypto';

import type { Extension } from './extension.store';

/** One person of a list. What it leaves out or empty stays as it was. */
export interface ExtensionEntry extends Pick<Extension, 'extension' | 'name'> {
  email?: string | null;
  callerIdNumber?: string | null;
  sipUsername?: string | null;
  role?: Extension['role'] | null;
  password?: string | null;
}

/** What a changed name or e-mail means: the same person, or a new one. */
export type HolderChange = 'rename' | 'reassign';

/** A first e-mail address for a known name is no sign of another person. */
export function mayBeAnotherPerson(before: Extension, { name, email }: ExtensionEntry): boolean {
  const emailChanged = !!email && !!before.email && email.toLowerCase() !== before.email.toLowerCase();
  return name !== before.name || emailChanged;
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
