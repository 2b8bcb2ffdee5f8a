import type { PresenceBackend } from './presence.port';
import type { CallFunction, SessionBackend } from './session.port';
import type { SyncBackend } from './sync.port';
import type { SendWrite } from './writes.port';

export interface Backend {
  call: CallFunction;
  send: SendWrite;
  session: SessionBackend;
  presence: PresenceBackend;
  sync: SyncBackend;
}
