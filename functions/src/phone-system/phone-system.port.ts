import type { SipLogin } from '@/contracts/line';

export interface LoginAttempt extends SipLogin {
  socketUrl: string;
  domain: string;
  extension: string;
}

export type LoginResult =
  | { outcome: 'accepted' | 'refused' }
  /** The phone system gave no verdict. `detail` is a sentence for its administrator, with no secret in it. */
  | { outcome: 'no_socket' | 'no_verdict'; detail: string };

export interface PhoneSystem {
  /** Whether this server may connect to such an address at all. */
  allows(socketUrl: string): boolean;
  checkLogin(attempt: LoginAttempt): Promise<LoginResult>;
}
