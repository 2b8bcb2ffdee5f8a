import fc from 'fast-check';

import { callRecordSchema } from '@/contracts/calls';
import { NO_STATS, qualityBetween, summarize } from '@/src/infrastructure/sip/media/media-stats';
import { readReference, toOneLine, wasAnsweredElsewhere } from '@/src/infrastructure/sip/wire/headers';
import { applyDialogReport, readUnheardCount } from '@/src/infrastructure/sip/wire/notify-bodies';
import { readCaller, readReferTarget } from '@/src/infrastructure/sip/wire/parties';

const seeded = { seed: 3261, numRuns: 500 };
const message = (headers) => ({
  getHeader: (name) => headers[name],
  getHeaders: (name) => [headers[name] ?? []].flat(),
});
const jumbleOf = (...pieces) =>
  fc.string({ unit: fc.oneof(fc.constantFrom(...pieces), fc.string({ unit: 'binary' })), maxLength: 30 });

test.each([
  [{ From: '"Ann \\"A\\" <sip:9@x>" <sip:204@x>;tag=1' }, '204', 'Ann "A" <sip:9@x>'],
  [{ From: 'Ann\r\n Lee <sip:%2B14155550100;npdi@x;user=phone>' }, '+14155550100', 'Ann Lee'],
  [{ From: 'sip:204@x;tag=1' }, '204', null],
  [{ From: '"204" <sip:204@x>' }, '204', null],
  [{ From: '"Door" <sip:door@x>' }, null, 'Door'],
  [{ From: '<sip:192.0.2.1>' }, null, null],
  [{ From: '"Anonymous" <sip:anonymous@anonymous.invalid>' }, null, null],
  [{ From: '"Restricted" <sip:Restricted@x>' }, null, null],
  [
    { From: '"Trunk" <sip:100@x>', 'P-Asserted-Identity': '<tel:+1-415-555-0100>, <sip:1@x>' },
    '+14155550100',
    null,
  ],
  [{ From: '"Ann" <sip:204@x>', 'P-Asserted-Identity': '<sip:204@x>' }, '204', 'Ann'],
  [{ From: '<sip:anonymous@x>', 'P-Asserted-Identity': '"Ann" <sip:204@x>', Privacy: 'id' }, null, null],
  [{ From: '"Ann" <sip:204@x>', 'Remote-Party-ID': '"Ann" <sip:204@x>;privacy=full' }, null, null],
])('the caller in %j', (headers, number, name) => {
  expect(readCaller(message(headers))).toEqual({ number, name });
});

test('no name can change the number beside it', () => {
  const keepsBoth = (text) => {
    const name = `N${text}`.slice(0, 100).toWellFormed();
    const From = `"${name.replace(/["\\]/g, '\\$&')}" <sip:204@x>`;
    expect(readCaller(message({ From }))).toEqual({ number: '204', name: toOneLine(name) });
  };
  fc.assert(fc.property(jumbleOf('"', '\\', '<sip:9@x>', '\r\n'), keepsBoth), seeded);
});

test('any header gives a party that history can hold, and nothing that breaks a line', () => {
  const { peerName, peerNumber, id } = callRecordSchema.shape;
  const isHarmless = (text) => {
    const headers = message({ From: text, 'Refer-To': `<sip:1@x?Replaces=${text}`, 'X-Longcord-Call': text });
    const { name, number } = readCaller(headers);
    peerName.parse(name);
    peerNumber.parse(number ?? '');
    id.parse(readReference(headers) ?? 'none');
    expect(`${name}${number}${readReferTarget(headers)?.replaces}`).not.toMatch(/[\r\n]/);
  };
  fc.assert(
    fc.property(jumbleOf('"', '<', '>', 'sip:', 'tel:', '@', '204', '%', '%0A', 'é'.repeat(70)), isHarmless),
    seeded,
  );
});

test.each([
  [['Q.850;cause=16', 'SIP ;cause=200 ;text="Call completed elsewhere"'], true],
  ['Q.850;cause=26', true],
  ['SIP;cause=487', false],
  [undefined, false],
])('a CANCEL with the Reason %j was answered elsewhere: %s', (Reason, expected) => {
  expect(wasAnsweredElsewhere(message({ Reason }))).toBe(expected);
});

test('a voicemail summary gives a whole count, or nothing', () => {
  const summaries = ['messages-waiting: YES', 'Messages-Waiting: no\r\nVoice-Message: 0/2', 'Hello'];
  expect(summaries.map(readUnheardCount)).toEqual([1, 0, null]);
  const bodies = jumbleOf('\nMessages-Waiting: yes', '\nVoice-Message: ', '-1', '9'.repeat(400));
  fc.assert(
    fc.property(bodies, (body) => /^(null|\d{1,9})$/.test(`${readUnheardCount(body)}`)),
    seeded,
  );
});

test('dialog reports add up to the calls that are answered', () => {
  const states = fc.dictionary(
    fc.constantFrom('a', 'b', 'c'),
    fc.constantFrom('early', 'confirmed', 'terminated'),
  );
  const reports = fc.array(fc.record({ isFull: fc.boolean(), prefix: fc.constantFrom('', 'd:'), states }));
  const addsUp = (all) => {
    let [answered, known] = [new Set<string>(), {}];
    for (const { isFull, prefix, states } of all) {
      const dialogs = Object.entries(states).map(
        ([id, state]) =>
          `<${prefix}dialog call-id="x" id="${id}"><${prefix}state code="1">\n${state}</${prefix}state>`,
      );
      answered = applyDialogReport(
        answered,
        `<${prefix}dialog-info state="${isFull ? 'full' : 'partial'}">${dialogs}`,
      );
      known = { ...(isFull ? {} : known), ...states };
      expect(answered).toEqual(new Set(Object.keys(known).filter((id) => known[id] === 'confirmed')));
    }
  };
  fc.assert(fc.property(reports, addsUp), seeded);
});

test('quality comes from the latest stretch of the route in use', () => {
  const now = summarize([
    { type: 'inbound-rtp', packetsReceived: 195, packetsLost: 55, jitter: 0.012 },
    { id: 'idle', type: 'candidate-pair', currentRoundTripTime: 9 },
    { id: 'used', type: 'candidate-pair', currentRoundTripTime: 0.08 },
    { type: 'transport', selectedCandidatePairId: 'used' },
  ]);
  const before = { ...NO_STATS, receivedPackets: 100, lostPackets: 50 };
  expect(qualityBetween(before, now)).toEqual({ lossPercent: 5, jitterMs: 12, roundTripMs: 80 });
  expect(qualityBetween(now, now)).toBeNull();
});
