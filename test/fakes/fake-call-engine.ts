import type { EndReason } from '@/contracts/calls';
import type { LineStatus } from '@/contracts/line';
import type {
  AudioReading,
  CallEngine,
  CallEvent,
  DialRequest,
  LineEvent,
  Party,
  Registration,
} from '@/src/ports/call-engine.port';

import { createEmitter } from './emitter';

interface FakeCall {
  direction: 'in' | 'out';
  answered: boolean;
  held: boolean;
  muted: boolean;
  keys: string;
}

/** A CallEngine whose far end is the test. It passes the same contract suite as the shipped one. */
export function createFakeCallEngine() {
  const callEvents = createEmitter<CallEvent>();
  const lineEvents = createEmitter<LineEvent>();
  const calls = new Map<string, FakeCall>();
  let status: LineStatus = 'off';
  let incomingCount = 0;

  function emit(event: CallEvent) {
    const call = calls.get(event.callId);
    if (!call) return;
    if (event.type === 'active') call.answered = true;
    if (event.type === 'hold') call.held = event.held;
    if (event.type === 'ended' || event.type === 'failed') calls.delete(event.callId);
    callEvents.emit(event);
  }

  function setStatus(next: LineStatus) {
    if (next !== status) lineEvents.emit({ type: 'status', status: (status = next) });
  }

  const end = (callId: string, reason: EndReason = 'peer_hung_up') => emit({ callId, type: 'ended', reason });

  const steering = {
    /** While true, the phone system accepts each registration, answer, hold and transfer at once. */
    agrees: true,
    /** The calls that have not ended. */
    calls,
    registration: null as Registration | null,
    dialled: [] as DialRequest[],
    transfers: [] as { callId: string; target: Parameters<CallEngine['transfer']>[1] }[],
    watchedDeskPhones: [] as readonly string[],
    preparations: 0,
    connectionChecks: 0,
    audioReading: { sentEnergy: 0, receivedEnergy: 0, receivedPackets: 0 } as AudioReading,
    isMicrophoneOpen: () => [...calls.values()].some((call) => call.answered || call.direction === 'out'),
    /** Someone calls. Gives the call's id. */
    incoming(peer: Partial<Party> = {}, reference: string | null = null) {
      const callId = `incoming-${++incomingCount}`;
      calls.set(callId, { direction: 'in', answered: false, held: false, muted: false, keys: '' });
      emit({ callId, type: 'incoming', peer: { number: '205', name: null, ...peer }, reference });
      return callId;
    },
    ringing: (callId: string, earlyAudio = false) => emit({ callId, type: 'ringing', earlyAudio }),
    active: (callId: string) => emit({ callId, type: 'active' }),
    end,
    fail: (callId: string, reason: EndReason = 'network_lost') => emit({ callId, type: 'failed', reason }),
    /** Any other event of a call that has not ended. */
    emit,
    emitLine: lineEvents.emit,
    setStatus,
  };

  const port: CallEngine = {
    register(registration) {
      steering.registration = registration;
      if (status !== 'connected') setStatus('connecting');
      if (steering.agrees) setStatus('connected');
    },
    async unregister() {
      [...calls.keys()].forEach(port.hangup);
      steering.registration = null;
      setStatus('off');
    },
    checkConnection: () => void steering.connectionChecks++,
    prepare: () => void steering.preparations++,
    dial(request) {
      steering.dialled.push(request);
      calls.set(request.callId, { direction: 'out', answered: false, held: false, muted: false, keys: '' });
      if (['off', 'refused', 'insecure'].includes(status)) steering.fail(request.callId, 'line_down');
    },
    answer(callId) {
      const call = calls.get(callId);
      if (steering.agrees && call?.direction === 'in' && !call.answered) steering.active(callId);
    },
    hangup(callId) {
      const call = calls.get(callId);
      if (call) end(callId, call.answered ? 'hung_up' : call.direction === 'in' ? 'declined' : 'cancelled');
    },
    hold(callId, held) {
      const call = calls.get(callId);
      if (steering.agrees && call?.answered && call.held !== held) emit({ callId, type: 'hold', held });
    },
    mute(callId, muted) {
      const call = calls.get(callId);
      if (call) call.muted = muted;
    },
    sendDtmf(callId, keys) {
      const call = calls.get(callId);
      if (call) call.keys += keys;
    },
    transfer(callId, target) {
      if (!calls.get(callId)?.answered) return;
      steering.transfers.push({ callId, target });
      if (!steering.agrees) return;
      end(callId, 'transferred');
      if ('callId' in target) end(target.callId, 'transferred');
    },
    watchDeskPhones: (extensions) => void (steering.watchedDeskPhones = extensions),
    readAudio: async (callId) => (calls.has(callId) ? steering.audioReading : null),
    onCall: callEvents.on,
    onLine: lineEvents.on,
  };

  return Object.assign(steering, port);
}
