/**
 * Every use of what JsSIP 3.13.8 does not document stands in this file. Each mends a fault that its
 * public interface cannot, and test/unit/sip holds a test for each: run them before any upgrade.
 */
import type { UA } from 'jssip';
import type { RTCSession } from 'jssip/lib/RTCSession';
import type { IncomingRequest, IncomingResponse } from 'jssip/lib/SIPMessage';
import type { Subscriber } from 'jssip/lib/Subscriber';

import { isSuccess, STATUS } from './wire/statuses';

export type { EndEvent } from 'jssip/lib/RTCSession';
export type { RTCSessionEvent } from 'jssip/lib/UA';
export type { IncomingRequest, IncomingResponse, RTCSession, Subscriber };

export type SdpType = 'offer' | 'answer';

export interface Reply {
  status: number;
  response: IncomingResponse | null;
}

export interface SessionHooks {
  describeLocal(type: SdpType): Promise<string>;
  acceptRemote(type: SdpType, sdp: string): Promise<void>;
  isOffering(): boolean;
  refresh(): void;
  referred(refer: IncomingRequest, reply: (status: number) => void): void;
}

type Request = IncomingRequest & { to_tag?: string; reply(status: number): void };
type Response = IncomingResponse & { to_tag: string };

interface Transaction {
  request: { method: string; to: { hasParam(name: string): boolean } };
  last_response?: string;
  receiveResponse(response: Response): void;
  onTransportError(): void;
}

interface AgentInside {
  _transactions: Record<'nict' | 'ict' | 'ist', Record<string, Transaction>>;
  _registrator: { onTransportClosed(): void };
  on(
    event: 'newTransaction',
    listener: (event: { transaction: Transaction & { type: string } }) => void,
  ): void;
}

interface Dialog {
  id: { call_id: string; local_tag: string; remote_tag: string };
  _outgoing_ack_seqnum: number | null;
  terminate(): void;
}

interface SessionInside {
  _ua: UA;
  _connection: object;
  _dialog?: Dialog | null;
  _earlyDialogs: Record<string, Dialog>;
  _is_confirmed: boolean;
  _late_sdp: boolean;
  _sessionTimers: { currentExpires: number; refresher: boolean };
  _createRTCConnection(): void;
  _createLocalDescription(type: SdpType): Promise<string>;
  _receiveInviteResponse(response: Response): void;
  _receiveRefer(request: Request): void;
  _sendReinvite(): void;
  _acceptAndTerminate(response: Response): void;
  _handleSessionTimersInIncomingResponse(response: IncomingResponse): void;
  connect(target: string, options: object): void;
  receiveRequest(request: Partial<Request>): void;
  sendRequest(method: string, options?: object): void;
}

type SessionClass = new (ua: UA) => RTCSession;

/** JsSIP repeats a re-INVITE after a 491 with its old CSeq and offer. Under this number it leaves that to us. */
const DISGUISED_491 = 499;

const inside = (session: RTCSession): SessionInside => session as unknown as SessionInside;
const insideAgent = (ua: UA): AgentInside => ua as unknown as AgentInside;
const awaitsAck = (session: RTCSession): boolean => session.status === session.C.STATUS_WAITING_FOR_ACK;

export function mendAgent(ua: UA): void {
  insideAgent(ua).on('newTransaction', ({ transaction }) => {
    if (transaction.type !== 'ict') return;
    const receive = transaction.receiveResponse.bind(transaction);
    transaction.receiveResponse = (response) => {
      if (response.status_code === STATUS.requestPending) response.status_code = DISGUISED_491;
      receive(response);
    };
  });
}

/** Gives up only what is begun afresh on the next socket. Told of the loss, JsSIP would end calls too. */
export function forgetSocket(ua: UA): void {
  const { _transactions, _registrator } = insideAgent(ua);
  [
    ...Object.values(_transactions.nict).filter(({ request }) => /REGISTER|SUBSCRIBE/.test(request.method)),
    ...Object.values(_transactions.ict).filter(({ request }) => request.to.hasParam('tag')),
  ].forEach((transaction) => transaction.onTransportError());
  _registrator.onTransportClosed();
}

/** JsSIP reports no success while it counts itself as registered, and sends nothing while a REGISTER is out. */
export function registerAfresh(ua: UA): void {
  insideAgent(ua)._registrator.onTransportClosed();
  ua.register();
}

/** Our last word on each recent INVITE, which a dying socket may have swallowed. */
export function lastInviteResponses(ua: UA): string[] {
  return Object.values(insideAgent(ua)._transactions.ist).flatMap(({ last_response }) => last_response || []);
}

/** Ends a subscription and its timer without a word to the server. */
export function abandon(subscriber: Subscriber): void {
  (subscriber as unknown as Pick<Transaction, 'onTransportError'>).onTransportError();
}

/** `ua.call()` would make a peer connection before the session could be mended. */
export function createSession(jssip: object, ua: UA): RTCSession {
  return new (jssip as { RTCSession: SessionClass }).RTCSession(ua);
}

export function connect(session: RTCSession, target: string, options: object): void {
  inside(session).connect(target, options);
}

export function mendSession(session: RTCSession, hooks: SessionHooks): void {
  const inner = inside(session);
  leaveMediaToUs(inner, hooks);
  endUnwantedAnswers(session);
  orderRequests(session, hooks);
  inner._sendReinvite = hooks.refresh;
  // JsSIP accepts a REFER before it asks, and then calls whichever host it names.
  inner._receiveRefer = (refer) => hooks.referred(refer, (status) => refer.reply(status));

  const terminate = session.terminate.bind(session);
  session.terminate = (options) => {
    if (session.isEnded()) return;
    // RFC 3261 §13.2.2.4: an answer that is still being applied is owed its ACK.
    if (session.status === session.C.STATUS_CONFIRMED && !inner._is_confirmed) acknowledge(session);
    terminate(options);
  };
}

/** JsSIP sees only SDP text, so a peer connection can be made before its call and changed during it. */
function leaveMediaToUs(inner: SessionInside, hooks: SessionHooks): void {
  inner._createRTCConnection = () => undefined;
  inner._createLocalDescription = hooks.describeLocal;
  inner._connection = {
    setRemoteDescription: ({ type, sdp }: { type: SdpType; sdp: string }) => hooks.acceptRemote(type, sdp),
    getSenders: () => [],
    close: () => undefined,
  };
}

/** RFC 5407 §3.1.2, RFC 3261 §13.2.2.4: a 200 that crosses our CANCEL, or a second fork's, gets ACK and BYE. */
function endUnwantedAnswers(session: RTCSession): void {
  const inner = inside(session);
  const receive = inner._receiveInviteResponse.bind(inner);
  inner._receiveInviteResponse = (response) => {
    const unwanted = session.isEnded() || (inner._dialog && inner._dialog.id.remote_tag !== response.to_tag);
    if (!unwanted || !isSuccess(response.status_code)) return receive(response);
    const stray = inside(new (session.constructor as SessionClass)(inner._ua));
    stray._acceptAndTerminate(response);
    stray._dialog?.terminate();
  };
}

/** JsSIP applies an offer that crosses ours (RFC 3261 §14.2), and forbids what overtakes an ACK (RFC 5407 §3.1.4). */
function orderRequests(session: RTCSession, hooks: SessionHooks): void {
  const inner = inside(session);
  const receive = inner.receiveRequest.bind(inner);
  const early: Request[] = [];
  inner.receiveRequest = (request: Request) => {
    const { method } = request;
    const negotiates = request.to_tag && (method === 'INVITE' || (method === 'UPDATE' && request.body));
    if (negotiates && hooks.isOffering()) return request.reply(STATUS.requestPending);
    if (awaitsAck(session) && /INVITE|UPDATE|REFER|NOTIFY/.test(method)) return void early.push(request);
    receive(request);
    if (!awaitsAck(session)) early.splice(0).forEach((waiting) => inner.receiveRequest(waiting));
  };
}

/** Unlike JsSIP's own senders, it never ends the call when the request fails. */
export function sendInDialog(
  session: RTCSession,
  method: string,
  content: { extraHeaders?: string[]; body?: string },
  onEachSuccess?: (response: IncomingResponse) => void,
): Promise<Reply> {
  return new Promise((resolve) => {
    const settle = (response: IncomingResponse | null = null): void => {
      const status = response?.status_code ?? STATUS.none;
      if (response && isSuccess(status)) onEachSuccess?.(response);
      resolve({ status: status === DISGUISED_491 ? STATUS.requestPending : status, response });
    };
    const outcomes = ['SuccessResponse', 'ErrorResponse', 'DialogError', 'TransportError', 'RequestTimeout'];
    const eventHandlers = Object.fromEntries(outcomes.map((outcome) => [`on${outcome}`, settle]));
    if (session.isEnded()) settle();
    else inside(session).sendRequest(method, { ...content, eventHandlers });
  });
}

export function mayOffer(session: RTCSession): boolean {
  return session.isReadyToReOffer() && !(awaitsAck(session) && inside(session)._late_sdp);
}

/** RFC 4028 §7.4: every re-INVITE also refreshes the session. */
export function sendReinvite(session: RTCSession, body: string): Promise<Reply> {
  const inner = inside(session);
  const { currentExpires, refresher } = inner._sessionTimers;
  const extraHeaders = [
    `Contact: ${session.contact}`,
    'Content-Type: application/sdp',
    `Session-Expires: ${currentExpires};refresher=${refresher ? 'uac' : 'uas'}`,
  ];
  return sendInDialog(session, 'INVITE', { extraHeaders, body }, (response) => {
    if (session.isEnded()) return;
    acknowledge(session);
    inner._handleSessionTimersInIncomingResponse(response);
    // The far end plainly has our 200, so its ACK went down with a socket.
    if (awaitsAck(session)) inner.receiveRequest({ method: 'ACK' });
  });
}

/** Sends the ACK for our latest INVITE. A repeated one does no harm. */
export function acknowledge(session: RTCSession): void {
  if (inside(session)._dialog?._outgoing_ack_seqnum) inside(session).sendRequest('ACK');
}

/** RFC 3891 §3: the dialog as the far end knows it. JsSIP swaps the tags of an incoming call. */
export function dialogName(session: RTCSession): string | null {
  const { _dialog, _earlyDialogs } = inside(session);
  const id = (_dialog ?? Object.values(_earlyDialogs)[0])?.id;
  return id ? `${id.call_id};to-tag=${id.remote_tag};from-tag=${id.local_tag}` : null;
}
