import type { CallAudio } from './call-audio.port';
import type { CallEngine } from './call-engine.port';
import type { AddressBook, Device, KeyValueStore, Permissions, SecretStore, Sharing } from './device.port';
import type { PushGateway } from './push-gateway.port';
import type { Backend } from './backend.port';

/** Everything outside the app's own rules. The entry point hands it in. */
export interface Ports {
  engine: CallEngine;
  /** Loaded on first use, so that the first screen does not wait for the Firebase SDK. */
  backend(): Promise<Backend>;
  push: PushGateway;
  audio: CallAudio;
  storage: KeyValueStore;
  secrets: SecretStore;
  permissions: Permissions;
  addressBook: AddressBook;
  sharing: Sharing;
  device: Device;
}
