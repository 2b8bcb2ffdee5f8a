// JsSIP publishes no types for these two modules.
declare module 'jssip/lib/Parser' {
  export interface ParsedMessage {
    /** Absent from a request. */
    status_code?: number;
    call_id: string;
    cseq: number;
    parseHeader(name: string): object | undefined;
  }
  export function parseMessage(text: string): ParsedMessage | undefined;
}

declare module 'jssip/lib/DigestAuthentication' {
  export default class DigestAuthentication {
    constructor(credentials: { username: string; password: string });
    authenticate(request: { method: string; ruri: string }, challenge: object): boolean;
    toString(): string;
  }
}
