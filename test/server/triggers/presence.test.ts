import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { SECOND_MS } from '@/contracts/limits';
import { paths } from '@/contracts/paths';
import { showPresence, sweepPresence } from '@/functions/src/presence/presence.service';

import { context, newCompany, untilDocument } from '../support/server';

const now = FieldValue.serverTimestamp();
let tenantId, uids;

beforeEach(async () => {
  const { company, people } = await newCompany();
  tenantId = company.id;
  uids = people.map(({ uid }) => uid);
  await context.db.doc(paths.presenceSweep).delete();
});

const shownPath = (uid) => `${paths.shownPresence(tenantId)}/${uid}`;
const shown = (uid) => context.db.doc(shownPath(uid)).get();
const shows = (uid, state) => untilDocument(shownPath(uid), (data) => data?.state === state);
const write = (uid, fields) =>
  context.db.doc(paths.ownPresence(uid)).set({ tenantId, ...fields }, { merge: true });

test('colleagues see each change, and nothing of a plain heartbeat or a repeated trigger', async () => {
  const [uid] = uids;
  await write(uid, { heartbeatAt: now });
  await shows(uid, 'available');
  await write(uid, { state: 'dnd', updatedAt: now });
  await shows(uid, 'dnd');
  await write(uid, { heartbeatAt: now, onCall: { phone: now } });
  await shows(uid, 'on_call');

  const { updateTime } = await shown(uid);
  await write(uid, { heartbeatAt: now, onCall: { tablet: FieldValue.delete() } });
  await showPresence(context, tenantId, uid);
  expect((await shown(uid)).updateTime).toEqual(updateTime);

  await write(uid, { heartbeatAt: now, onCall: { phone: FieldValue.delete() } });
  expect(await shows(uid, 'dnd')).toMatchObject({ id: uid, updatedAt: expect.any(Number) });
});

test("the call mark of a killed app runs out under the other device's heartbeats", async () => {
  const [uid] = uids;
  await write(uid, { state: 'busy', heartbeatAt: now, onCall: { killed: now } });
  await shows(uid, 'on_call');
  await write(uid, {
    heartbeatAt: now,
    onCall: { killed: Timestamp.fromMillis(Date.now() - 91 * SECOND_MS) },
  });
  await shows(uid, 'busy');
});

describe('the sweep', () => {
  /** Runs one sweep on a clock that moves only while the sweep waits. */
  async function sweepAt(start, whileWaiting?) {
    let time = start;
    const sleep = async (ms) => {
      if (ms === 0) return;
      await whileWaiting?.();
      time = start + ms;
    };
    await sweepPresence({ ...context, now: () => time, sleep });
  }

  // Each test has a time of its own, far from every other heartbeat in the emulator.
  let beatAt = Date.now();
  async function beatOnce(fields, state) {
    beatAt += 3600 * SECOND_MS;
    const stamp = Timestamp.fromMillis(beatAt);
    await context.db.doc(paths.presenceSweep).set({ sweptUntil: beatAt - 100 * SECOND_MS });
    await write(uids[0], { heartbeatAt: stamp, ...fields(stamp) });
    await shows(uids[0], state);
  }

  test.each([0, 29, 30, 59])(
    'that runs %i s after the last beat, and each minute on, keeps to 90 to 100 s',
    async (phase) => {
      await beatOnce((stamp) => ({ state: 'dnd', onCall: { killed: stamp } }), 'on_call');
      for (const seconds of [phase, phase + 60, phase + 120]) await sweepAt(beatAt + seconds * SECOND_MS);

      const { state, updatedAt } = (await shown(uids[0])).data();
      expect(state).toBe('offline');
      expect(updatedAt - beatAt).toBeGreaterThanOrEqual(90 * SECOND_MS);
      expect(updatedAt - beatAt).toBeLessThanOrEqual(100 * SECOND_MS);
      expect((await context.db.doc(paths.ownPresence(uids[0])).get()).get('state')).toBe('dnd');
    },
  );

  test('spares someone whose next beat comes while it waits', async () => {
    await beatOnce(() => ({}), 'available');
    const beatAgain = () => write(uids[0], { heartbeatAt: Timestamp.fromMillis(beatAt + 80 * SECOND_MS) });
    await sweepAt(beatAt + 50 * SECOND_MS, beatAgain);
    expect((await shown(uids[0])).get('state')).toBe('available');
  });

  test('makes up for sweeps that never ran', async () => {
    await beatOnce(() => ({}), 'available');
    await sweepAt(beatAt + 1800 * SECOND_MS);
    expect((await shown(uids[0])).get('state')).toBe('offline');
  });
});
