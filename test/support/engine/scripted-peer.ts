import { createInbox } from './inbox';

const CONTACT = '<sip:peer@peer.test;transport=ws>';
let serial = 0;

/** A request has `method`; a response has `status` and `answers`. Header names are in lower case. */
function parse(text: string) {
  const split = text.indexOf('\r\n\r\n');
  const [start, ...lines] = text.slice(0, split).split('\r\n');
  const headers = Object.fromEntries(
    lines
      .map((line) => line.match(/^([^:]+): *(.*)$/s))
      .map(([, name, value]) => [name.toLowerCase(), value]),
  );
  const [first, second] = start.split(' ');
  const [cseq, method] = headers.cseq.split(' ');
  const kind =
    first === 'SIP/2.0'
      ? { status: +second, answers: method, isFinal: +second >= 200 }
      : { method, uri: second };
  return { ...kind, cseq: +cseq, callId: headers['call-id'], headers, body: text.slice(split + 4) };
}

/** A phone system that says exactly what a test tells it to, over any kind of socket. */
export function createScriptedPeer(waitUntil) {
  const inbox = createInbox(waitUntil);
  let transmit: (text: string) => void;

  function send(start: string, headers: object, body = '') {
    const all = {
      ...(body && { 'Content-Type': 'application/sdp' }),
      ...headers,
      'Content-Length': Buffer.byteLength(body),
    };
    transmit([start, ...Object.entries(all).map((header) => header.join(': ')), '', body].join('\r\n'));
  }

  function reply(
    { headers: { via, from, to, cseq }, callId },
    status,
    { headers = {}, body = '', tag = 'peer' } = {},
  ) {
    const To = to.includes(';tag=') ? to : `${to};tag=${tag}`;
    send(
      `SIP/2.0 ${status} Scripted`,
      { Via: via, From: from, To, 'Call-ID': callId, CSeq: cseq, Contact: CONTACT, ...headers },
      body,
    );
  }

  function dialog({ callId, local, remote }) {
    let cseq = 0;
    let invite;
    return {
      callId,
      /** For a Replaces header sent to the engine. */
      name: () => `${callId};to-tag=${remote.split(';tag=')[1]};from-tag=${local.split(';tag=')[1]}`,
      /** Sends at once. The result waits for the final response. */
      send(method: string, { headers = {}, body = '' } = {}) {
        const fresh = { cseq: method === 'ACK' ? invite.cseq : cseq + 1, branch: ++serial };
        const own = method === 'CANCEL' ? invite : fresh;
        cseq = Math.max(cseq, own.cseq);
        if (method === 'INVITE') invite = own;
        const Via = `SIP/2.0/WSS peer.test;branch=z9hG4bK${own.branch}`;
        const route = { Via, From: local, To: remote, 'Call-ID': callId, CSeq: `${own.cseq} ${method}` };
        send(`${method} sip:201@phone.invalid SIP/2.0`, { ...route, Contact: CONTACT, ...headers }, body);
        return async () => {
          const response = await inbox.next({ callId, answers: method, cseq: own.cseq, isFinal: true });
          remote = response.headers.to;
          return response;
        };
      },
      ask(method: string, content?) {
        return this.send(method, content)();
      },
    };
  }

  const agree = (request) => reply(request, 200);
  const peer = {
    ...inbox,
    domain: 'peer.test',
    socketUrl: 'wss://peer.test',
    login: { extension: '201', name: 'Ada', password: `${Math.random()}` },
    reply,
    /** What it does unasked. A test replaces or deletes entries. */
    habits: {
      REGISTER: (request) => reply(request, 200, { headers: { Contact: request.headers.contact } }),
      SUBSCRIBE: (request) => reply(request, 489),
      ...Object.fromEntries(
        ['OPTIONS', 'BYE', 'CANCEL', 'INFO', 'NOTIFY', 'UPDATE'].map((name) => [name, agree]),
      ),
    },
    /** The dialog that a request of the engine's began. */
    dialogOf: ({ callId, headers }) =>
      dialog({ callId, local: `${headers.to};tag=peer`, remote: headers.from }),
    newDialog: (from = '"Bruno" <sip:202@peer.test>') =>
      dialog({ callId: `scripted-${++serial}`, local: `${from};tag=peer`, remote: '<sip:201@peer.test>' }),
    /** Takes a new socket's way of sending, and gives its way of receiving. */
    connect(sendText: (text: string) => void) {
      return (text: string) => {
        transmit = sendText;
        const message = parse(text);
        inbox.add(message);
        peer.habits[message.method]?.(message);
      };
    },
  };
  return peer;
}

/** RFC 3515 §2.4.5. */
export const transferOutcome = (status: number) => ({
  headers: { Event: 'refer', 'Subscription-State': 'terminated', 'Content-Type': 'message/sipfrag' },
  body: `SIP/2.0 ${status} Outcome\r\n`,
});
