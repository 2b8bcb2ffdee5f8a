import { createFakePushGateway } from '@/dev/fake-push-gateway';
import type { AddressBookEntry } from '@/src/ports/device.port';

import { createFakeBackend } from './fake-backend';
import { createFakeCallAudio } from './fake-call-audio';
import { createFakeCallEngine } from './fake-call-engine';
import { createFakeDevice, createFakePermissions, createFakeSharing, createFakeStorage } from './fake-device';

export function createFakePorts() {
  const server = createFakeBackend();
  const entries: AddressBookEntry[] = [];
  return {
    /** The backend itself, for a test to steer. */
    server,
    backend: async () => server,
    engine: createFakeCallEngine(),
    push: createFakePushGateway(),
    audio: createFakeCallAudio(),
    storage: createFakeStorage(),
    secrets: createFakeStorage(),
    permissions: createFakePermissions(),
    addressBook: { entries, read: async () => entries },
    sharing: createFakeSharing(),
    device: createFakeDevice(),
  };
}

export type FakePorts = ReturnType<typeof createFakePorts>;
