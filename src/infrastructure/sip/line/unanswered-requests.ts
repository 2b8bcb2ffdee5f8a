const MOST_KEPT = 64;
/** INVITE, REGISTER and SUBSCRIBE are made afresh on a new socket, and an ACK has no answer. */
const WORTH_REPEATING = /^(BYE|CANCEL|INFO|NOTIFY|REFER) /;

/** RFC 3261 §17.1.3: a response belongs to the request with its branch and method. */
function transactionOf(message: string): string {
  return `${/;branch=([^\s;,]+)/i.exec(message)?.[1]} ${/^CSeq *: *\d+ +(\w+)/im.exec(message)?.[1]}`;
}

/**
 * Requests to send again, word for word, on the next socket. One that did arrive is then refused for
 * its old CSeq (RFC 3261 §12.2.2), so a key or a hang-up takes effect exactly once.
 */
export class UnansweredRequests {
  private readonly requests = new Map<string, string>();

  /** Whether the message is of a kind that is kept. */
  keep(message: string): boolean {
    if (!WORTH_REPEATING.test(message)) return false;
    this.requests.set(transactionOf(message), message);
    const [oldest = ''] = this.requests.keys();
    if (this.requests.size > MOST_KEPT) this.requests.delete(oldest);
    return true;
  }

  settle(received: string): void {
    if (/^SIP\/2\.0 [2-6]/.test(received)) this.requests.delete(transactionOf(received));
  }

  all(): string[] {
    return [...this.requests.values()];
  }
}
