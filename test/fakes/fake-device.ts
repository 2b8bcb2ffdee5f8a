import { randomBytes, randomUUID } from 'node:crypto';

import { Failure } from '@/contracts/failures';
import type { PermissionKind, PermissionState } from '@/src/ports/device.port';

import { createEmitter, createReporter } from './emitter';

export function createFakeStorage(values = new Map<string, string>()) {
  const storage = {
    values,
    /** In characters. */
    capacity: Infinity,
    get: async (key: string) => values.get(key) ?? null,
    async set(key: string, value: string) {
      if (storage.capacity < Infinity) {
        const others = [...values].reduce((sum, [name, held]) => sum + (name === key ? 0 : held.length), 0);
        if (others + value.length > storage.capacity) throw new Failure('storage_full');
      }
      values.set(key, value);
    },
    remove: async (keys: string | readonly string[]) => [keys].flat().forEach((key) => values.delete(key)),
    keys: async () => [...values.keys()],
  };
  return storage;
}

export function createFakePermissions() {
  const changes = createEmitter<void>();
  const states: Record<PermissionKind, PermissionState> = {
    microphone: 'granted',
    notifications: 'granted',
    contacts: 'undecided',
    camera: 'undecided',
  };
  return {
    check: async (kind: PermissionKind) => states[kind],
    request: async (kind: PermissionKind) =>
      states[kind] === 'undecided' ? (states[kind] = 'granted') : states[kind],
    openSettings: async () => true,
    onChange: changes.on,
    set(kind: PermissionKind, state: PermissionState) {
      states[kind] = state;
      changes.emit();
    },
  };
}

export function createFakeDevice() {
  const network = createReporter(true);
  const foreground = createReporter(true);
  const links = createEmitter<string>();
  const device = {
    platform: 'ios' as 'ios' | 'android' | 'web',
    region: 'US' as string | null,
    hasDialler: true,
    dialled: [] as string[],
    overLockScreen: false,
    showOverLockScreen: (shown: boolean) => void (device.overLockScreen = shown),
    runAlone: async (_onWait: () => void) => undefined,
    newId: (): string => randomUUID(),
    newSecret: () => randomBytes(32).toString('hex'),
    async openDialler(number: string) {
      if (device.hasDialler) device.dialled.push(number);
      return device.hasDialler;
    },
    onNetwork: network.on,
    onForeground: foreground.on,
    onLink: links.on,
    setOnline: network.emit,
    setForeground: foreground.emit,
    openLink: links.emit,
  };
  return device;
}

export function createFakeSharing() {
  const texts: string[] = [];
  const files: { name: string; mimeType: string; content: string }[] = [];
  return {
    texts,
    files,
    async shareText(text: string) {
      texts.push(text);
      return 'shared' as const;
    },
    shareFile: async (file: (typeof files)[number]) => void files.push(file),
    forgetFiles: async () => void files.splice(0),
  };
}
