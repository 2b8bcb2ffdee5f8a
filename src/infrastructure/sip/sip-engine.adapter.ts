import type { LineStatus } from '@/contracts/line';
import type { CallEngine, CallEvent, LineEvent, Registration } from '@/src/ports/call-engine.port';
import type { Listener, Unsubscribe } from '@/src/ports/subscription';

import type { Call } from './call/call';
import { IncomingCall } from './call/incoming-call';
import { OutgoingCall } from './call/outgoing-call';
import { transfer } from './call/transfer';
import { Line } from './line/line';
import { MediaSupply } from './media/media-supply';
import type { OpenSocket, WebRtc } from './platform.types';
import { createWebRtc } from './webrtc';
import { isDiallable } from './wire/headers';

interface SipEngineOptions {
  /** Lets `ws://` reach this same machine. Only a dev entry sets it. */
  allowLoopbackWs?: boolean;
  openSocket?: OpenSocket;
  webRtc?: WebRtc;
}

const LOOPBACK_WS = /^ws:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$)/i;

export function createSipEngine({
  allowLoopbackWs = false,
  // RFC 7118 §4.1.
  openSocket = (url) => new WebSocket(url, 'sip'),
  webRtc = createWebRtc(),
}: SipEngineOptions = {}): CallEngine {
  const callListeners = new Set<Listener<CallEvent>>();
  const lineListeners = new Set<Listener<LineEvent>>();
  const calls = new Map<string, Call>();
  const supply = new MediaSupply(webRtc);
  let line: Line | null = null;
  let status: LineStatus = 'off';
  let deskPhones: readonly string[] = [];

  function emit(event: CallEvent): void {
    if (event.type === 'ended' || event.type === 'failed') calls.delete(event.callId);
    [...callListeners].forEach((listener) => listener(event));
  }

  function emitLine(event: LineEvent): void {
    if (event.type === 'status') {
      if (event.status === status) return;
      status = event.status;
    }
    [...lineListeners].forEach((listener) => listener(event));
  }

  function openLine(registration: Registration): Line {
    const opened: Line = new Line(registration, {
      openSocket,
      hasCalls: () => calls.size > 0,
      emit: (event) => opened === line && emitLine(event),
      linkChanged(up) {
        if (opened !== line) return;
        if (up) supply.refresh();
        [...calls.values()].forEach((call) => call.linkChanged(up));
      },
      invited(invitation) {
        if (opened !== line) return invitation.session.terminate();
        const id = `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
        const call = new IncomingCall(id, invitation, { line, webRtc, supply, emit });
        for (const other of calls.values()) {
          // The caller whom we failed to transfer rings back.
          if (other.mayBeDeserted && other.peer.number === call.peer.number) other.finish('transferred');
        }
        calls.set(id, call);
        call.start();
      },
    });
    opened.watchDeskPhones(deskPhones);
    return opened;
  }

  async function closeLine(): Promise<void> {
    const closing = line;
    line = null;
    calls.forEach((call) => call.hangup());
    supply.discard();
    await closing?.close();
  }

  return {
    register(next) {
      const isSecure =
        /^wss:\/\//i.test(next.socketUrl) || (allowLoopbackWs && LOOPBACK_WS.test(next.socketUrl));
      supply.configure(next.iceServers);
      if (isSecure && line && isSamePhone(line.registration, next)) return line.update(next);
      void closeLine();
      if (isSecure) line = openLine(next);
      emitLine({ type: 'status', status: isSecure ? 'connecting' : 'insecure' });
    },
    unregister() {
      const closed = closeLine();
      emitLine({ type: 'status', status: 'off' });
      return closed;
    },
    checkConnection() {
      supply.refresh();
      line?.link.check('urgent');
    },
    prepare: () => void (line && supply.prepare()),
    dial(request) {
      const { callId, number } = request;
      if (calls.has(callId)) return;
      if (!line || status === 'refused') return emit({ callId, type: 'failed', reason: 'line_down' });
      if (!isDiallable(number)) return emit({ callId, type: 'failed', reason: 'unknown_number' });
      const call = new OutgoingCall(request, { line, webRtc, supply, emit });
      calls.set(callId, call);
      call.start();
    },
    answer(callId) {
      const call = calls.get(callId);
      if (call instanceof IncomingCall) call.answer();
    },
    hangup: (callId) => calls.get(callId)?.hangup(),
    hold: (callId, held) => calls.get(callId)?.hold.set(held),
    mute: (callId, muted) => calls.get(callId)?.mute(muted),
    sendDtmf: (callId, keys) => calls.get(callId)?.keys.add(keys),
    transfer(callId, target) {
      const call = calls.get(callId);
      if (call) void transfer(call, 'number' in target ? target.number : calls.get(target.callId));
    },
    watchDeskPhones(extensions) {
      deskPhones = extensions;
      line?.watchDeskPhones(extensions);
    },
    readAudio: async (callId) => (await calls.get(callId)?.media.read()) ?? null,
    onCall: (listener) => subscribe(callListeners, listener),
    onLine: (listener) => subscribe(lineListeners, listener),
  };
}

function isSamePhone(one: Registration, other: Registration): boolean {
  return one.domain === other.domain && one.extension === other.extension && one.deviceId === other.deviceId;
}

function subscribe<Value>(listeners: Set<Listener<Value>>, listener: Listener<Value>): Unsubscribe {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
