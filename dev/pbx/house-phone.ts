import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { parseUri, type Additions, type Address, type Request, type Response } from 'sip';

import { createMediaLeg } from './media-leg';
import { ourVia, partsOf, responseTo, type Status } from './messages';
import { startMixer, type Listener, type Programme } from './mixer';

export interface Service {
  programme: Programme;
  ringMs: number;
}

interface Dialog extends Listener {
  id: string;
  local: Address;
  remote: Address;
  target: string;
  sequence: number;
  answered: boolean;
  /** Told how a call of ours turned out. */
  onOutcome?(response: Response): void;
}

export interface HousePhone {
  receive(message: Request | Response): void;
  /** Returns its hang-up. */
  call(from: Address, to: string, programme: Programme): Promise<() => void>;
  stop(): void;
}

interface Surroundings {
  send(message: Request | Response): void;
  serviceAt(uri: string): Service | undefined;
}

export const HOUSE_CONTACT: Address = { uri: 'sip:house@pbx.invalid;transport=ws', params: {} };

const DEAD_LINE_MS = 60_000;

const withSdp = (content: string, headers = {}): Additions => ({
  content,
  headers: { contact: [HOUSE_CONTACT], 'content-type': 'application/sdp', ...headers },
});

/** The party behind every number that is no extension: the echo test, the rooms and the outside world. */
export function createHousePhone({ send, serviceAt }: Surroundings): HousePhone {
  const dialogs = new Map<string, Dialog>();
  const reply = (to: Request, status: Status, additions?: Additions): void =>
    send(responseTo(to, status, additions));

  function open(parties: Pick<Dialog, 'id' | 'local' | 'remote' | 'target' | 'programme'>): Dialog {
    const dialog = { ...parties, leg: createMediaLeg(), sequence: 0, answered: false };
    dialogs.set(dialog.id, dialog);
    return dialog;
  }

  function close(dialog: Dialog): void {
    if (dialogs.delete(dialog.id)) dialog.leg.close();
  }

  function request(dialog: Dialog, method: string, { headers, content }: Additions = {}): void {
    const seq = method === 'ACK' || method === 'CANCEL' ? 1 : ++dialog.sequence;
    const via = [ourVia(method === 'INVITE' || method === 'CANCEL' ? `z9hG4bK${dialog.id}` : undefined)];
    const identity = { from: dialog.local, to: dialog.remote, 'call-id': dialog.id, cseq: { seq, method } };
    send({ method, uri: dialog.target, content, headers: { via, ...identity, ...headers } });
  }

  function hangUp(dialog: Dialog | undefined): void {
    if (!dialog || !dialogs.has(dialog.id)) return;
    request(dialog, dialog.answered ? 'BYE' : 'CANCEL');
    close(dialog);
  }

  async function invite(from: Address, to: string, programme: Programme): Promise<Dialog> {
    const target = `sip:${partsOf(to).address}`;
    const local = { ...from, params: { tag: 'pbx' } };
    const dialog = open({ id: randomUUID(), local, remote: { uri: target, params: {} }, target, programme });
    const replaces = parseUri(to)?.headers.Replaces ?? undefined;
    request(
      dialog,
      'INVITE',
      withSdp(await dialog.leg.offer(), { replaces: replaces && decodeURIComponent(replaces) }),
    );
    return dialog;
  }

  async function onResponse(dialog: Dialog, response: Response): Promise<void> {
    const { status, headers, content = '' } = response;
    if (headers.cseq.method !== 'INVITE' || status < 200 || dialog.answered) return;
    dialog.onOutcome?.(response);
    if (status >= 300) return close(dialog);
    Object.assign(dialog, { answered: true, remote: headers.to, target: headers.contact?.[0]?.uri });
    request(dialog, 'ACK');
    await dialog.leg.takeAnswer(content);
  }

  async function onCall(call: Request, { programme, ringMs }: Service): Promise<void> {
    const { from, contact, replaces, 'call-id': id } = call.headers;
    const local = responseTo(call, 200).headers.to;
    const dialog = open({ id, local, remote: from, target: contact?.[0]?.uri ?? '', programme });
    const answer = await dialog.leg.answer(call.content ?? '');
    if (ringMs > 0 && !replaces) {
      reply(call, 180, { headers: { contact: [HOUSE_CONTACT] } });
      await sleep(ringMs);
    }
    if (!dialogs.has(id)) return reply(call, 487);
    dialog.answered = true;
    reply(call, 200, withSdp(answer));
    hangUp(replacedBy(call));
  }

  /** RFC 3891. */
  const replacedBy = ({ headers }: Request): Dialog | undefined =>
    dialogs.get(String(headers.replaces).split(';')[0] ?? '');

  /** RFC 3515. */
  async function onTransfer(dialog: Dialog, refer: Request): Promise<void> {
    reply(refer, 202);
    const next = await invite(dialog.local, refer.headers['refer-to']?.uri ?? '', dialog.programme);
    next.onOutcome = ({ status, reason }) =>
      request(dialog, 'NOTIFY', {
        content: `SIP/2.0 ${status} ${reason}`,
        headers: {
          event: `refer;id=${refer.headers.cseq.seq}`,
          'subscription-state': 'terminated;reason=noresource',
          'content-type': 'message/sipfrag;version=2.0',
        },
      });
  }

  async function receive(message: Request | Response): Promise<void> {
    const dialog = dialogs.get(message.headers['call-id']);
    if ('status' in message) return dialog && onResponse(dialog, message);
    const { method, headers, content } = message;
    if (!dialog) {
      const service =
        method === 'INVITE' && !headers.to.params.tag && (replacedBy(message) ?? serviceAt(headers.to.uri));
      return service ? onCall(message, { ringMs: 0, ...service }) : reply(message, 481);
    }
    if (method === 'REFER') return onTransfer(dialog, message);
    if (method === 'BYE' || (method === 'CANCEL' && !dialog.answered)) close(dialog);
    const offered = headers['content-type'] === 'application/sdp' && content;
    reply(message, 200, offered ? withSdp(await dialog.leg.answer(offered)) : {});
  }

  const stopMixer = startMixer(() => {
    dialogs.forEach((dialog) => dialog.leg.quietForMs() > DEAD_LINE_MS && hangUp(dialog));
    return [...dialogs.values()];
  });

  return {
    receive(message) {
      if (message.headers.cseq.method === 'ACK') return;
      receive(message).catch((error: unknown) => {
        console.error('The stand-in PBX could not use a call’s media:', error);
        if ('method' in message) reply(message, 488);
      });
    },
    call: (from, to, programme) => invite(from, to, programme).then((dialog) => () => hangUp(dialog)),
    stop() {
      stopMixer();
      dialogs.forEach(close);
    },
  };
}
