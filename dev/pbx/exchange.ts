import type { Request, Response } from 'sip';

import { createHousePhone, HOUSE_CONTACT, type Service } from './house-phone';
import { partsOf, responseTo, type Link, type Status } from './messages';
import { createRegistrar, type Login } from './registrar';
import { createRelay, type Target } from './relay';
import { tune } from './sound';

export interface ExchangeSettings {
  logins: readonly Login[];
  /** What the pretend outside line plays, in Hz. */
  outsideTune?: readonly number[];
}

interface OutsideCall {
  domain: string;
  extension: string;
  /** `anonymous` for a withheld one. */
  number: string;
  name?: string;
}

export interface Exchange {
  connect(link: Link): void;
  receive(message: Request | Response, from: Link): void;
  disconnect(link: Link): void;
  /** The pretend outside line calls in. Gives its hang-up. */
  ring(call: OutsideCall): Promise<() => void>;
  stop(): void;
}

const CHIMES = [523, 659, 587, 392, 0];
const OUTSIDE_RING_MS = 1500;

/** Decides where each message goes. */
export function createExchange({ logins, outsideTune = CHIMES }: ExchangeSettings): Exchange {
  // Like a socket, the house phone's link never delivers within the sender's own call.
  const houseLink: Link = { id: 'house', send: (message) => setImmediate(() => house.receive(message)) };
  const houseTarget = { link: houseLink, contact: HOUSE_CONTACT };
  const house = createHousePhone({ send: (message) => receive(message, houseLink), serviceAt });
  const links = new Map([[houseLink.id, houseLink]]);
  const registrar = createRegistrar(logins);
  const relay = createRelay(links);
  const parties = (): Target[] => [houseTarget, ...registrar.bindings()];

  function serviceAt(uri: string): Service | undefined {
    const { number, address } = partsOf(uri);
    if (number === '*43') return { programme: 'echo', ringMs: 0 };
    if (number === '*97') return { programme: { play: tune(outsideTune) }, ringMs: 0 };
    if (/^8\d{2,3}$/.test(number)) return { programme: { room: address }, ringMs: 0 };
    if (/^\+?\d{7,}$/.test(number))
      return { programme: { play: tune(outsideTune) }, ringMs: OUTSIDE_RING_MS };
    return undefined;
  }

  function startCall(invite: Request, from: Link): Status | void {
    const { number, address } = partsOf(invite.uri);
    const phones = registrar
      .bindings()
      .filter((binding) => binding.address === address && binding.link !== from);
    if (phones.length > 0) return relay.fork(invite, from, phones);
    if (logins.some(({ extension }) => extension === number)) return 480;
    return serviceAt(invite.uri) ? relay.fork(invite, from, [houseTarget]) : 404;
  }

  /** Gives the status to answer with, unless the request was passed on. */
  function route(request: Request, from: Link): Status | void {
    const { method, uri, headers } = request;
    if (method === 'REGISTER') return from.send(registrar.register(request, from));
    if (method === 'OPTIONS' && !headers.to.params.tag) return 200;
    if (!parties().some(({ link }) => link === from)) return 403;

    const addressee = parties().find(({ contact }) => partsOf(contact.uri).address === partsOf(uri).address);
    if (addressee) return relay.forward(request, from, addressee.link);
    if (headers.to.params.tag) return 480;
    if (method === 'INVITE') return startCall(request, from);
    if (method !== 'CANCEL') return method === 'SUBSCRIBE' ? 489 : 501;
    relay.cancel(request);
    return 200;
  }

  function receive(message: Request | Response, from: Link): void {
    if ('status' in message) return relay.passBack(message);
    const status = route(message, from);
    if (status && message.method !== 'ACK') from.send(responseTo(message, status));
  }

  return {
    receive,
    connect: (link) => links.set(link.id, link),
    disconnect(link) {
      links.delete(link.id);
      registrar.forget(link);
      relay.forget(link);
    },
    ring({ domain, extension, number, name }) {
      const quoted = name && Buffer.from(JSON.stringify(name)).toString('latin1');
      const from = { name: quoted, uri: `sip:${number}@${domain}`, params: {} };
      return house.call(from, `sip:${extension}@${domain}`, { play: tune(outsideTune) });
    },
    stop: house.stop,
  };
}
