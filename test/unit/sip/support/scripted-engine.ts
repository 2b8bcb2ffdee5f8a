import { createInbox, waitingBy } from '@/test/support/engine/inbox';
import { registrationFor } from '@/test/support/engine/registration';
import { createScriptedPeer } from '@/test/support/engine/scripted-peer';

import { media, reactNativeWebRtc, sdpOf } from './fake-webrtc';

jest.doMock('react-native-webrtc', () => reactNativeWebRtc);
const { createSipEngine } = require('@/src/infrastructure/sip/sip-engine.adapter');

export const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);
const inFakeTime = waitingBy(pass, 50, 60_000);

beforeEach(() => {
  jest.useFakeTimers();
  media.reset();
});
afterEach(() => jest.clearAllTimers());

/** Sockets in memory, 1 ms away each way. */
function createNetwork(peer) {
  const network = {
    sockets: [],
    isUp: true,
    delayMs: 1,
    cut: () => network.sockets.filter(({ closed }) => !closed).forEach((socket) => socket.fail()),
    /** Open sockets stay open and carry nothing more. */
    stall: () => network.sockets.forEach((socket) => (socket.stalled = true)),
    openSocket(url: string) {
      const carry = (step) => socket.stalled || socket.closed || setTimeout(step, network.delayMs);
      const receive = peer.connect((data) => carry(() => socket.onmessage?.({ data })));
      const socket = {
        url,
        at: Date.now(),
        send: (text) => carry(() => receive(text)),
        // As on Android, where closing a socket that is still opening does nothing.
        close: () => (socket.closed ||= socket.opened),
        open: () => !socket.closed && (socket.opened = true) && socket.onopen?.(),
        fail: () => (socket.closed = true) && socket.onclose?.(),
      };
      network.sockets.push(socket);
      setTimeout(() => (network.isUp ? socket.open() : socket.fail()), 6 * network.delayMs);
      return socket;
    },
  };
  return network;
}

/** The phone's engine with the real JsSIP, against a scripted peer, on Jest's clock. */
export function createScriptedEngine(options = {}) {
  const peer = createScriptedPeer(inFakeTime);
  const network = createNetwork(peer);
  const events = createInbox(inFakeTime);
  const engine = createSipEngine({ openSocket: network.openSocket, ...options });
  engine.onCall(events.add);
  engine.onLine(events.add);
  const registration = {
    ...registrationFor(peer, peer.login),
    mayFollowTransfer: (number) => number.length === 3,
  };
  let count = 0;

  async function dial(number = '202') {
    const callId = `call-${++count}`;
    engine.dial({ callId, number, callerIdNumber: null });
    const invite = await peer.next({ method: 'INVITE' });
    return { callId, invite, dialog: peer.dialogOf(invite) };
  }

  async function ring({ from, headers, body = sdpOf() } = {}) {
    const dialog = peer.newDialog(from);
    const response = dialog.send('INVITE', { headers, body });
    return { ...(await events.next({ type: 'incoming' })), dialog, response };
  }

  return {
    engine,
    events,
    peer,
    network,
    registration,
    dial,
    ring,
    /** An answered outgoing call. */
    async place(headers = {}) {
      const call = await dial();
      peer.reply(call.invite, 200, { headers, body: sdpOf() });
      await peer.next({ method: 'ACK' });
      return call;
    },
    /** An answered incoming call. */
    async take(content?) {
      const call = await ring(content);
      engine.answer(call.callId);
      const answer = await call.response();
      call.dialog.send('ACK');
      await pass(10);
      return { ...call, answer };
    },
    async acceptInvite(headers = {}) {
      const invite = await peer.next({ method: 'INVITE' });
      peer.reply(invite, 200, { headers, body: sdpOf() });
      await peer.next({ method: 'ACK', callId: invite.callId, cseq: invite.cseq });
      return invite;
    },
  };
}

export async function registeredEngine(changes = {}) {
  const rig = createScriptedEngine();
  rig.engine.register(Object.assign(rig.registration, changes));
  await rig.events.next({ status: 'connected' });
  return rig;
}

export function expectNothingOpen() {
  expect(media.microphones.filter(({ released }) => !released)).toEqual([]);
  expect(media.connections.filter(({ connectionState }) => connectionState !== 'closed')).toEqual([]);
}
