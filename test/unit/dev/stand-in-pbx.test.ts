import { once } from 'node:events';

import fc from 'fast-check';
import { WebSocket } from 'ws';

import { domain, logins } from '@/dev/logins.json';
import { decodeSample, encodeSample } from '@/dev/pbx/sound';
import { startPbx } from '@/dev/pbx/start-pbx';
import { createSipPhoneSystem } from '@/functions/src/phone-system/sip-phone-system.adapter';

let pbx;
beforeAll(async () => (pbx = await startPbx({ logins })));
afterAll(() => pbx.stop());

async function send(text) {
  const socket = new WebSocket(pbx.socketUrl, 'sip');
  await once(socket, 'open');
  socket.send(text);
  return socket;
}

test('it checks passwords by digest', async () => {
  const [{ extension, password }, other] = logins;
  const attempt = { socketUrl: pbx.socketUrl, domain, extension, username: extension, password };
  const outcomeOf = async (changes) =>
    (await createSipPhoneSystem({ allows: () => true }).checkLogin({ ...attempt, ...changes })).outcome;
  expect(await outcomeOf({})).toBe('accepted');
  expect(await outcomeOf({ password: other.password })).toBe('refused');
  expect(await outcomeOf({ extension: '999', username: '999' })).toBe('refused');
});

test('a phone that has not registered cannot call', async () => {
  const lines = [
    `INVITE sip:*43@${domain} SIP/2.0`,
    'Via: SIP/2.0/WS phone.invalid;branch=z9hG4bK1',
    `To: <sip:*43@${domain}>`,
    `From: <sip:201@${domain}>;tag=1`,
    'Call-ID: 1',
    'CSeq: 1 INVITE',
  ];
  const [reply] = await once(await send(`${lines.join('\r\n')}\r\n\r\n`), 'message');
  expect(String(reply)).toMatch(/^SIP\/2.0 403 /);
});

test('a malformed message closes its own socket, and no more', async () => {
  const [code] = await once(await send('REGISTER sip:x SIP/2.0\r\nCall-ID: 1\r\n\r\n'), 'close');
  expect(code).toBe(1002);
  const [pong] = await once(await send('\r\n\r\n'), 'message');
  expect(String(pong)).toBe('\r\n');
});

test('μ-law keeps a sample to within a sixteenth', () => {
  expect([0, 32_767, -32_768].map(encodeSample)).toEqual([0xff, 0x80, 0x00]);
  const isClose = (sample) =>
    Math.abs(decodeSample(encodeSample(sample)) - sample) <= 8 + Math.abs(sample) / 16;
  fc.assert(fc.property(fc.integer({ min: -32_768, max: 32_767 }), isClose), { seed: 1 });
});
