import type { Peer } from '../history/history.rules';
import { addReading, finish } from './call-record.rules';
import type { Call, Calls, CallsEvent, FinishedCall, OneCallEvent } from './calling.types';

/** A caller, the colleague who is asked to take them, and the next caller. */
export const MOST_CALLS = 3;

export const NO_CALLS: Calls = {
  live: [],
  currentId: null,
  unlogged: [],
  outcome: null,
  minimised: false,
};

function incomingCall(id: string, recordId: string, peer: Peer, startedAt: number): Call {
  return {
    id,
    recordId,
    peer,
    startedAt,
    direction: 'in',
    state: 'ringing',
    answeredAt: null,
    dialled: null,
    taken: false,
    ringback: null,
    hold: null,
    muted: false,
    reconnecting: false,
    silent: false,
    transferring: false,
    transferFault: null,
    consultFor: null,
    quality: null,
  };
}

/** The user talks on one call at a time, so turning to one puts the others on hold. */
function turnTo(calls: Calls, id: string): Calls {
  const live = calls.live.map((call): Call => {
    if (call.id === id) return { ...call, taken: true, hold: null };
    return call.taken ? { ...call, hold: 'user' } : call;
  });
  return { ...calls, outcome: null, live, currentId: id, minimised: false };
}

function remove(calls: Calls, call: FinishedCall): Calls {
  const live = calls.live
    .filter(({ id }) => id !== call.id)
    .map((other) => (other.consultFor === call.id ? { ...other, consultFor: null } : other));
  const left = { ...calls, live, unlogged: [...calls.unlogged, call] };
  if (!call.taken) return left;

  if (calls.currentId !== call.id) return { ...left, outcome: call };
  // The colleague was never reached, so the waiting caller comes back. Anyone else stays on hold.
  if (call.consultFor && call.answeredAt === null) return { ...turnTo(left, call.consultFor), outcome: call };
  const currentId = call.consultFor ?? live.filter(({ taken }) => taken).pop()?.id ?? null;
  return { ...left, outcome: call, currentId };
}

function advanceCall(calls: Calls, call: Call, event: OneCallEvent, at: number): Calls {
  const change = (changes: Partial<Call>): Calls => ({
    ...calls,
    live: calls.live.map((one) => (one === call ? { ...call, ...changes } : one)),
  });
  const answered = call.answeredAt !== null;

  switch (event.type) {
    case 'taken':
      return turnTo(calls, call.id);
    case 'ringing':
      return call.state === 'connecting'
        ? change({ ringback: event.earlyAudio ? 'remote' : 'local' })
        : calls;
    case 'active': {
      if (answered) return calls;
      const connected = change({ state: 'active', answeredAt: at, ringback: null });
      return call.taken ? connected : turnTo(connected, call.id);
    }
    case 'holdAsked':
      return answered ? change({ hold: 'user' }) : calls;
    case 'hold':
      return answered ? change({ state: event.held ? 'held' : 'active' }) : calls;
    case 'holdRefused':
      return change({ hold: call.state === 'held' ? 'user' : null });
    case 'muted':
      return change({ muted: event.muted });
    case 'transferAsked':
      return change({ transferring: answered, transferFault: null });
    case 'transferFailed': {
      if (!answered) return calls;
      const kept = change({ transferring: false, transferFault: event.reason });
      // The target may ring for long, and the user may be talking to the next caller by now.
      const current = calls.live.find(({ id }) => id === calls.currentId);
      return current === call || current?.consultFor === call.id ? turnTo(kept, call.id) : kept;
    }
    case 'peerChanged': {
      const { peer } = event;
      if (peer.peerNumber === call.peer.peerNumber && call.peer.peerName) return calls;
      // Where the new party has no name, Asterisk sends the last one's again.
      return change({ peer: peer.peerName === call.peer.peerName ? { ...peer, peerName: null } : peer });
    }
    case 'reconnecting':
      return change({ reconnecting: event.reconnecting });
    case 'silence':
      return change({ silent: event.silent });
    case 'quality':
      return change({ quality: addReading(call.quality, event.quality) });
    case 'ended':
    case 'failed':
      return remove(calls, finish(call, event, at));
  }
}

/** The one state machine: user actions, the engine's reports and timeouts all pass through here. */
export function advance(calls: Calls, event: CallsEvent, at: number): Calls {
  switch (event.type) {
    case 'placed': {
      const { callId, peer } = event;
      const consultFor = calls.live.find(({ id, taken }) => taken && id === event.consultFor)?.id ?? null;
      const outgoing = { direction: 'out', state: 'connecting', dialled: peer, consultFor } as const;
      const call = { ...incomingCall(callId, callId, peer, at), ...outgoing };
      return turnTo({ ...calls, live: [...calls.live, call] }, callId);
    }
    case 'arrived': {
      const call = incomingCall(event.callId, event.recordId, event.peer, at);
      if (!event.doNotDisturb && calls.live.length < MOST_CALLS) {
        return { ...calls, outcome: null, live: [...calls.live, call] };
      }
      const reason = event.doNotDisturb ? 'do_not_disturb' : 'busy';
      return remove(calls, finish(call, { type: 'ended', reason }, at));
    }
    case 'interrupted': {
      const [from, to] = event.interrupted ? [null, 'interruption' as const] : ['interruption', null];
      const live = calls.live.map((call) =>
        call.taken && call.hold === from ? { ...call, hold: to } : call,
      );
      return { ...calls, live };
    }
    case 'minimised':
      return { ...calls, minimised: event.minimised };
    case 'outcomeDismissed':
      return { ...calls, outcome: null };
    case 'logged':
      return { ...calls, unlogged: NO_CALLS.unlogged };
    default: {
      // A finished call drops late events.
      const call = calls.live.find(({ id }) => id === event.callId);
      return call ? advanceCall(calls, call, event, at) : calls;
    }
  }
}
