import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { bundlePage } from '../browser/bundle-page';
import { addCensus } from '../browser/census';
import { createInbox, waitingBy } from './inbox';

export const inRealTime = waitingBy(sleep, 5, 30_000);

let pageUrl: string;

/** Runs the shipped engine, without the app, in a Chromium phone. Each of its commands becomes a method. */
export async function runEngineOn(phone) {
  const { page } = phone;
  const events = createInbox(inRealTime);
  const wire: { sent: boolean; text: string }[] = [];
  page.on('websocket', (socket) => {
    socket.on('framesent', ({ payload }) => wire.push({ sent: true, text: String(payload) }));
    socket.on('framereceived', ({ payload }) => wire.push({ sent: false, text: String(payload) }));
  });
  await page.exposeFunction('report', events.add);
  await addCensus(page);
  await page.goto((pageUrl ??= bundlePage(path.join(__dirname, 'engine-page.ts')).url));

  const names: string[] = await page.evaluate(() => Object.keys(globalThis.engine));
  const command =
    (name) =>
    (...args) =>
      page.evaluate((call) => globalThis.engine[call.name](...call.args), { name, args });
  const engine = Object.fromEntries(names.map((name) => [name, command(name)]));

  return {
    ...phone,
    ...engine,
    ...events,
    wire,
    /** The SIP messages that it has sent and that match. */
    sent: (pattern: RegExp) =>
      wire.filter(({ sent, text }) => sent && pattern.test(text)).map(({ text }) => text),
    /** Dials, and gives the call's id. */
    async call(number: string, callerIdNumber: string | null = null) {
      const callId = randomUUID();
      await engine.dial({ callId, number, callerIdNumber });
      return callId;
    },
  };
}
