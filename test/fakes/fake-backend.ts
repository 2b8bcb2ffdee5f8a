import type { Identity } from '@/contracts/account';
import type { Callables } from '@/contracts/callables';
import { Failure, type FailureReason } from '@/contracts/failures';
import type { ShownPresence } from '@/contracts/presence';
import type { Write } from '@/contracts/writes';
import type { SessionEvent } from '@/src/ports/session.port';

import { createEmitter } from './emitter';
import { createFakeRecords } from './fake-records';

type Fault = FailureReason | null | undefined;

/** The server in memory, as one account sees it. */
export function createFakeBackend() {
  const { sync, apply, ...records } = createFakeRecords();
  const sessions = createEmitter<SessionEvent>();
  const shown = new Map<string, ShownPresence>();
  const presenceChanges = createEmitter<void>();
  const answers = new Map<string, (request) => unknown>([
    ['releaseDevice', () => null],
    ['setMobileNumber', () => null],
  ]);
  let faultOf: (write: Write) => Fault = () => null;
  let held: { until: Promise<void>; applies(write: Write): boolean } | undefined;

  const server = {
    ...records,
    sync,
    /** Every try of a write, and those that were stored. */
    tries: [] as Write[],
    writes: [] as Write[],
    requests: [] as { name: keyof Callables; request: unknown }[],
    beats: [] as { onCall: boolean }[],
    /** The ids of each open presence listener. */
    presenceWatches: [] as ('all' | readonly string[])[],
    signedInWith: null as string | null,

    /** A callable with no answer is unreachable. Throw a `Failure` to refuse. */
    answer: <Name extends keyof Callables>(
      name: Name,
      answer: (request: Callables[Name]['request']) => unknown,
    ) => void answers.set(name, answer),
    emitSession: sessions.emit,
    /** Null lets writes through again. */
    failWrites(fault: Fault | ((write: Write) => Fault)) {
      faultOf = typeof fault === 'function' ? fault : () => fault;
    },
    /** Writes hang until the returned function is called. */
    holdWrites(applies: (write: Write) => boolean = () => true) {
      let release: () => void;
      held = { until: new Promise((resolve) => (release = resolve)), applies };
      return () => {
        held = undefined;
        release();
      };
    },
    /** Stores a write as if another device had sent it. */
    apply,
    setPresence(...states: ShownPresence[]) {
      states.forEach((state) => shown.set(state.id, state));
      presenceChanges.emit();
    },

    async call(name: keyof Callables, request: unknown) {
      server.requests.push({ name, request });
      const answer = answers.get(name);
      if (!answer) throw new Failure('unreachable');
      return answer(request);
    },
    async send(_identity: Identity, write: Write, signal: AbortSignal) {
      server.tries.push(write);
      if (held?.applies(write)) await held.until;
      const fault = signal.aborted ? 'unreachable' : faultOf(write);
      if (fault) throw new Failure(fault);
      const changes =
        write.kind === 'conference'
          ? records.put('conferences', await server.call('saveConference', write.plan))
          : write.kind === 'cancelConference'
            ? records.put('conferences', await server.call('cancelConference', { id: write.id }))
            : apply(write);
      server.writes.push(write);
      return changes;
    },
    session: {
      signIn: async (customToken: string) => void (server.signedInWith = customToken),
      signOut: async () => void (server.signedInWith = null),
      watch: (_identity: Identity, listener: (event: SessionEvent) => void) => sessions.on(listener),
    },
    presence: {
      async beat(_identity: Identity, onCall: boolean) {
        server.beats.push({ onCall });
      },
      watch(_identity: Identity, ids: 'all' | readonly string[], listener: (all: ShownPresence[]) => void) {
        let open = true;
        const report = () =>
          open && listener([...shown.values()].filter(({ id }) => ids === 'all' || ids.includes(id)));
        const stop = presenceChanges.on(report);
        server.presenceWatches.push(ids);
        void Promise.resolve().then(report);
        return () => {
          if (open) server.presenceWatches.splice(server.presenceWatches.indexOf(ids), 1);
          open = false;
          stop();
        };
      },
    },
  };
  return server;
}
