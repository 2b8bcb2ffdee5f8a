import { runLineTest, shareLineReport } from '@/src/domains/diagnostics/line-test.service';
import { selectCalls } from '@/src/domains/mirror/mirror.selectors';
import { createFakePorts } from '@/test/fakes/fake-ports';
import { startSignedIn } from '@/test/support/start-signed-in';

const line = {
  socketUrl: 'wss://pbx.example.com/ws?key=socket-key',
  iceServers: [{ urls: ['turn:pbx.example.com'], username: 'turn-user', credential: 'turn-credential' }],
  expiresAt: null,
};
const audible = { sentEnergy: 0.1, receivedEnergy: 0.1, receivedPackets: 100 };
let app: Awaited<ReturnType<typeof startSignedIn>>;

beforeEach(async () => {
  jest.useFakeTimers();
  const ports = createFakePorts();
  ports.server.answer('lineSettings', () => line);
  ports.engine.audioReading = audible;
  app = await startSignedIn(ports);
  await jest.advanceTimersByTimeAsync(0);
});
afterEach(() => app.stop());

async function runTest(
  atEcho = (callId: string, _run: AbortController): unknown => app.ports.engine.active(callId),
) {
  const results = {};
  const run = new AbortController();
  const done = app.store.dispatch(runLineTest((check, result) => (results[check] = result), run.signal));
  await jest.advanceTimersByTimeAsync(0);
  const [echo] = app.ports.engine.dialled;
  if (echo) atEcho(echo.callId, run);
  await jest.advanceTimersByTimeAsync(20_000);
  await done;
  return { results, findings: Object.values(results).map(({ finding }) => finding) };
}

it('passes a working line, with an echo call that leaves no trace', async () => {
  const { findings } = await runTest();
  expect(findings).toEqual([
    'microphoneAllowed',
    'notificationsAllowed',
    'serverAnswers',
    'connected',
    'echoHeard',
  ]);
  expect(app.ports.engine.dialled).toMatchObject([{ number: '*43' }]);
  expect([app.ports.engine.isMicrophoneOpen(), app.ports.audio.inCall]).toEqual([false, false]);
  expect(selectCalls(app.store.getState())).toEqual({});
});

it.each([
  ['noMediaArrives', { receivedPackets: 0, receivedEnergy: 0 }],
  ['microphoneSilent', { sentEnergy: 1e-8 }],
  ['echoSilent', { receivedEnergy: 1e-8 }],
])('tells %s from the measured audio', async (finding, reading) => {
  app.ports.engine.audioReading = { ...audible, ...reading };
  expect((await runTest()).findings.at(-1)).toBe(finding);
});

it('says when the echo service does not answer', async () => {
  const { results } = await runTest((callId) => app.ports.engine.fail(callId, 'unknown_number'));
  expect(results.echo).toEqual({ finding: 'echoNotAnswered', figures: { reason: 'unknown_number' } });
});

it('names each fault, and places no call without a line', async () => {
  app.ports.permissions.set('notifications', 'denied');
  app.ports.server.answer('lineSettings', () => Promise.reject(new Error('down')));
  app.ports.engine.setStatus('refused');
  const { findings } = await runTest();
  expect(findings.slice(1)).toEqual([
    'notificationsBlocked',
    'serverUnreachable',
    'refused',
    'echoNeedsLine',
  ]);
  expect(app.ports.engine.dialled).toEqual([]);
});

it('gives way to a real call', async () => {
  const { findings } = await runTest(() => app.ports.engine.incoming());
  expect(findings.at(-1)).toBe('echoDuringCall');
  expect([...app.ports.engine.calls.values()]).toMatchObject([{ direction: 'in' }]);
});

it('hangs up when the user leaves', async () => {
  const { results } = await runTest((_callId, run) => run.abort());
  expect(results.echo).toBeUndefined();
  expect(app.ports.engine.isMicrophoneOpen()).toBe(false);
});

it('shares a report with the findings and no secret', async () => {
  await app.store.dispatch(shareLineReport('Summary', (await runTest()).results));
  const [report] = app.ports.sharing.texts;
  expect(report).toMatch(/Summary.*pbx\.example\.com.*echoHeard/s);
  const secrets = [
    'socket-key',
    'turn-user',
    'turn-credential',
    app.ports.engine.registration.password,
    ...app.ports.secrets.values.values(),
  ];
  expect(secrets.filter((secret) => report.includes(secret))).toEqual([]);
});
