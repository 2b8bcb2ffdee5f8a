// The `sip` package has no types. These cover the part that the stand-in uses.
declare module 'sip' {
  type Parameters = Record<string, string | null | undefined>;

  export interface Address {
    name?: string;
    uri: string;
    params: Parameters;
  }

  export interface Headers {
    via: { protocol: string; host: string; params: Parameters }[];
    from: Address;
    to: Address;
    'call-id': string;
    cseq: { seq: number; method: string };
    contact?: Address[];
    'refer-to'?: Address;
    [name: string]: unknown;
  }

  interface Message {
    headers: Headers;
    content?: string;
  }

  export interface Request extends Message {
    method: string;
    uri: string;
  }

  export interface Response extends Message {
    status: number;
    reason: string;
  }

  export interface Additions {
    headers?: Partial<Headers>;
    content?: string;
  }

  export function parse(data: Buffer): Request | Response | undefined;
  export function stringify(message: Request | Response): string;
  export function parseUri(uri: string): { user?: string; host: string; headers: Parameters } | undefined;
  export function makeResponse(
    request: Request,
    status: number,
    reason: string,
    additions?: Additions,
  ): Response;
}

declare module 'sip/digest' {
  import type { Request, Response } from 'sip';

  export interface Session {
    realm: string;
    qop: string;
  }

  export function challenge(session: Session, response: Response): Response;
  export function authenticateRequest(
    session: Session,
    request: Request,
    login: { user: string; password: string },
  ): boolean;
}
