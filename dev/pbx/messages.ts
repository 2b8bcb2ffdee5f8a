import { randomUUID } from 'node:crypto';

import { makeResponse, parseUri, type Additions, type Headers, type Request, type Response } from 'sip';

/** The way to one party: a phone's socket, or the stand-in's own phone. */
export interface Link {
  id: string;
  send(message: Request | Response): void;
}

const REASONS = {
  100: 'Trying',
  180: 'Ringing',
  200: 'OK',
  202: 'Accepted',
  401: 'Unauthorized',
  403: 'Forbidden',
  404: 'Not Found',
  480: 'Temporarily Unavailable',
  481: 'Call Does Not Exist',
  487: 'Request Terminated',
  488: 'Not Acceptable Here',
  489: 'Bad Event',
  501: 'Not Implemented',
};

export type Status = keyof typeof REASONS;

export function responseTo(request: Request, status: Status, additions: Additions = {}): Response {
  const { to } = request.headers;
  const headers = { to: { ...to, params: { tag: 'pbx', ...to.params } }, ...additions.headers };
  return makeResponse(request, status, REASONS[status], { ...additions, headers });
}

export function ourVia(branch = `z9hG4bK${randomUUID()}`, link = 'none'): Headers['via'][number] {
  return { protocol: 'WS', host: 'pbx.invalid', params: { branch, link } };
}

export function branchOf({ headers }: Request | Response): string {
  return headers.via[0]?.params.branch ?? '';
}

/** Each domain is a company of its own, so `address` is what identifies a party. */
export function partsOf(uri: string): { number: string; domain: string; address: string } {
  const { user = '', host = '' } = parseUri(uri) ?? {};
  const number = decodeURIComponent(user);
  return { number, domain: host, address: `${number}@${host}` };
}
