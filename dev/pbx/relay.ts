import { randomUUID } from 'node:crypto';

import type { Headers, Request, Response } from 'sip';

import { branchOf, ourVia, responseTo, type Link } from './messages';

interface Leg {
  link: Link;
  invite: Request;
}

interface Fork {
  /** The legs that have given no final response, by branch. */
  ringing: Map<string, Leg>;
  answered: boolean;
}

export interface Target {
  link: Link;
  contact: { uri: string };
}

export interface Relay {
  /** Sends a new call to every target. The first to answer takes it. */
  fork(invite: Request, from: Link, targets: Target[]): void;
  cancel(request: Request): void;
  forward(request: Request, from: Link, to: Link): void;
  passBack(response: Response): void;
  /** Ends the ringing to and from a phone that has gone. */
  forget(link: Link): void;
}

/** RFC 3326. */
const ANSWERED_ELSEWHERE = 'SIP;cause=200;text="Call completed elsewhere"';

/** RFC 3261 §9.1 and §17.1.1.3: these two belong to the INVITE's own transaction. */
function sendWithin({ link, invite }: Leg, method: 'CANCEL' | 'ACK', more: Partial<Headers>): void {
  const { via, from, to, cseq, 'call-id': id } = invite.headers;
  const headers = { via: via.slice(0, 1), from, to, 'call-id': id, cseq: { ...cseq, method }, ...more };
  link.send({ method, uri: invite.uri, headers });
}

/** A proxy (RFC 3261 §16). Its Via names the link that a response goes back on. */
export function createRelay(links: ReadonlyMap<string, Link>): Relay {
  const forks = new Map<string, Fork>();

  function passOn(request: Request, from: Link, leg: number): Request {
    const via = [ourVia(`${branchOf(request)}.${leg}`, from.id), ...request.headers.via];
    return { ...request, headers: { ...request.headers, via } };
  }

  /** Whether the caller should see this response of one leg. */
  function settle(fork: Fork, response: Response): boolean {
    const leg = fork.ringing.get(branchOf(response));
    if (response.status < 200) return !fork.answered;
    fork.ringing.delete(branchOf(response));
    if (response.status >= 300) {
      if (leg) sendWithin(leg, 'ACK', { to: response.headers.to });
      return !fork.answered && fork.ringing.size === 0;
    }
    fork.answered = true;
    fork.ringing.forEach((other) => sendWithin(other, 'CANCEL', { reason: ANSWERED_ELSEWHERE }));
    return true;
  }

  function passBack(response: Response): void {
    const [ours, ...via] = response.headers.via;
    const passed = { ...response, headers: { ...response.headers, via } };
    const fork = forks.get(branchOf(passed));
    const wanted = fork ? settle(fork, response) : via.length > 0;
    if (fork?.ringing.size === 0) forks.delete(branchOf(passed));
    if (wanted) links.get(ours?.params.link ?? '')?.send(passed);
  }

  return {
    passBack,
    forward: (request, from, to) => to.send(passOn(request, from, 0)),
    fork(invite, from, targets) {
      const headers = { ...invite.headers, 'x-longcord-call': randomUUID() };
      const legs = targets.map(({ link, contact }, index) => ({
        link,
        invite: passOn({ ...invite, uri: contact.uri, headers }, from, index),
      }));
      const ringing = new Map(legs.map((leg) => [branchOf(leg.invite), leg]));
      forks.set(branchOf(invite), { ringing, answered: false });
      from.send(responseTo(invite, 100));
      legs.forEach((leg) => leg.link.send(leg.invite));
    },
    cancel: (request) =>
      forks.get(branchOf(request))?.ringing.forEach((leg) => sendWithin(leg, 'CANCEL', {})),
    forget(link) {
      for (const leg of [...forks.values()].flatMap(({ ringing }) => [...ringing.values()])) {
        if (leg.link === link) passBack(responseTo(leg.invite, 480));
        else if (leg.invite.headers.via[0]?.params.link === link.id) sendWithin(leg, 'CANCEL', {});
      }
    },
  };
}
