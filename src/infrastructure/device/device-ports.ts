import type { Ports } from '@/src/ports/ports';

import { createAddressBook } from './address-book.adapter';
import { createCallAudio } from './audio/call-audio.adapter';
import { createDevice } from './device.adapter';
import { createPermissions } from './permissions.adapter';
import { createSecretStore } from './secret-store.adapter';
import { createSharing } from './sharing.adapter';
import { createStorage } from './storage.adapter';

export function createDevicePorts(): Omit<Ports, 'engine' | 'backend' | 'push'> {
  return {
    storage: createStorage(),
    secrets: createSecretStore(),
    permissions: createPermissions(),
    addressBook: createAddressBook(),
    sharing: createSharing(),
    device: createDevice(),
    audio: createCallAudio(),
  };
}
