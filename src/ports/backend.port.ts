import type { CallFunction, SessionBackend } from './session.port';

export interface Backend {
  call: CallFunction;
  session: SessionBackend;
}
