import type { Address, Request, Response } from 'sip';
import { authenticateRequest, challenge, type Session } from 'sip/digest';

import { partsOf, responseTo, type Link } from './messages';

export interface Login {
  extension: string;
  password: string;
}

export interface Binding {
  address: string;
  contact: Address;
  link: Link;
}

export interface Registrar {
  register(request: Request, link: Link): Response;
  bindings(): Binding[];
  forget(link: Link): void;
}

const EXPIRES = '600';

/** RFC 3261 §10.3. A binding lasts as long as its socket. */
export function createRegistrar(logins: readonly Login[]): Registrar {
  const challenges = new WeakMap<Link, Session>();
  let bindings: Binding[] = [];

  function isAuthentic(request: Request, link: Link): boolean {
    const user = partsOf(request.headers.to.uri).number;
    const login = logins.find(({ extension }) => extension === user);
    const session = challenges.get(link);
    return !!login && !!session && authenticateRequest(session, request, { user, password: login.password });
  }

  return {
    register(request, link) {
      const { address, domain } = partsOf(request.headers.to.uri);
      if (!isAuthentic(request, link)) {
        const session = { realm: domain, qop: 'auth' };
        challenges.set(link, session);
        return challenge(session, responseTo(request, 401));
      }

      // Without a Contact, this only checks the password.
      for (const { uri, params } of request.headers.contact ?? []) {
        const expires = String(params.expires ?? request.headers.expires ?? EXPIRES);
        bindings = bindings.filter(({ contact }) => contact.uri !== uri);
        if (expires !== '0') bindings.push({ address, link, contact: { uri, params: { expires } } });
      }
      const contact = bindings
        .filter((binding) => binding.address === address)
        .map((binding) => binding.contact);
      return responseTo(request, 200, { headers: contact.length > 0 ? { contact } : {} });
    },
    bindings: () => bindings,
    forget(link) {
      bindings = bindings.filter((binding) => binding.link !== link);
    },
  };
}
