import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Root } from '@/app/root';
// Loaded here, so that compiling it is not counted against the first wait.
import '@/app/shell/phone';
import { startRuntime } from '@/app/start-runtime';
import { Failure } from '@/contracts/failures';
import { writeSetupLink } from '@/contracts/setup-code';
import { sendMessage } from '@/src/domains/messaging/messaging.service';
import { formKept } from '@/src/domains/outbox/kept-forms.slice';
import { createFakePorts } from '@/test/fakes/fake-ports';
import { provisionReply } from '@/test/support/sample-provisioning';
import { startSignedIn } from '@/test/support/start-signed-in';

const mockAgreement = { crashes: false };
jest.mock('@/src/features/onboarding/components/agreement/agreement', () => ({
  Agreement() {
    if (mockAgreement.crashes) throw new Error('A screen crashed.');
    return null;
  },
}));

const see = (text: string | RegExp) => screen.findByText(text);
const type = (label: string, text: string) => fireEvent.changeText(screen.getByLabelText(label), text);
async function press(name: string | RegExp, role = 'button') {
  const control = (await screen.findAllByRole(role, { name })).at(-1);
  await act(async () => void fireEvent.press(control));
}

let ports: ReturnType<typeof createFakePorts>;
let app: ReturnType<typeof startRuntime>;
const open = (runtime: typeof app) => render(<Root store={(app = runtime).store} />);

beforeEach(() => void (ports = createFakePorts()));
afterEach(() => app.stop());

describe('first run', () => {
  beforeEach(async () => {
    ports.permissions.set('microphone', 'undecided');
    open(startRuntime(ports));
    await press('Accept');
  });

  it('shows each field’s error, keeps what was typed when the server is away, and needs the microphone', async () => {
    await press('Submit');
    expect(screen.getAllByText(/Enter a domain|2 to 6 digits|Enter your password/)).toHaveLength(3);
    expect(ports.server.requests).toEqual([]);

    type('Server domain', ' HTTPS://PBX.Example.com/ ');
    type('Extension number', '204');
    type('Password', 'typed');
    await press('Submit');
    await see(/Can’t reach the server.*try again/);

    ports.server.answer('provision', () => provisionReply);
    await press('Submit');
    expect(ports.server.requests[1].request).toMatchObject({
      domain: 'pbx.example.com',
      proof: { password: 'typed' },
    });
    expect(await screen.findByRole('button', { name: 'Continue' })).toBeDisabled();
    await press('Allow microphone');
    await press('Continue');
    await see('Connected');
  });

  it('says whose a setup link is, and uses it only when the user agrees', async () => {
    const link = writeSetupLink({ v: 1, domain: 'pbx.example.com', ext: '204', token: 'one-time' });
    const provision = jest.fn(() => provisionReply);
    ports.server.answer('provision', provision);
    ports.server.answer('previewSetup', () => ({ companyName: 'Example Co', displayName: 'Sam Rivera' }));

    await act(async () => ports.device.openLink(link));
    await see('Set up this phone for Example Co?');
    await see(/Sam Rivera, extension 204/);
    await press('Cancel');
    expect(provision).not.toHaveBeenCalled();

    await act(async () => ports.device.openLink(link));
    await press('Set up');
    await see('Permissions');
    expect(provision).toHaveBeenCalledWith(expect.objectContaining({ proof: { token: 'one-time' } }));
  });

  it('lets a setup link that did not reach the server be tried again, and still asks first', async () => {
    const link = writeSetupLink({ v: 1, domain: 'pbx.example.com', ext: '204', token: 'one-time' });
    ports.server.answer('previewSetup', () => Promise.reject(new Failure('unreachable')));
    await act(async () => ports.device.openLink(link));
    await see(/Can’t reach the server/);

    ports.server.answer('previewSetup', () => ({ companyName: 'Example Co', displayName: 'Sam Rivera' }));
    await press('Try again');
    await see('Set up this phone for Example Co?');
  });
});

describe('signed in', () => {
  beforeEach(async () => {
    open(await startSignedIn(ports));
    await see('Connected');
  });

  it('tells the truth about the line, and takes a new password without losing anything', async () => {
    act(() => ports.engine.setStatus('retrying'));
    await see('No line, retrying…');
    act(() => ports.device.setOnline(false));
    await see('No internet');
    act(() => ports.device.setOnline(true));
    act(() => ports.engine.setStatus('refused'));
    expect(screen.queryByText('Connected')).toBeNull();

    ports.server.answer('provision', () => provisionReply);
    await press('Sign in again');
    type('Password', 'renewed');
    await press('Submit');
    await see('Connected');
    expect(ports.engine.registration).toMatchObject(provisionReply.sipLogin);
  });

  it('blocks the tabs while the microphone is revoked, but not emergency calls', async () => {
    await act(async () => ports.permissions.set('microphone', 'denied'));
    expect(screen.queryByRole('tab', { name: 'Keypad' })).toBeNull();
    await press('Call emergency services');
    expect(ports.device.dialled).toEqual(['911']);

    await act(async () => ports.permissions.set('microphone', 'granted'));
    expect(screen.queryByText('Microphone access is off')).toBeNull();
  });

  it('saves presence and toggles, and pauses this phone', async () => {
    await press('Settings');
    await press(/Do not disturb/, 'radio');
    await press('Messages', 'switch');
    expect(ports.server.writes).toEqual([
      { kind: 'presence', state: 'dnd' },
      { kind: 'settings', changes: { notifyMessages: false } },
    ]);

    await press(/Pause this phone/, 'switch');
    expect(ports.engine.registration).toBeNull();
    await press('Back');
    await press('Resume');
    await see('Connected · Do not disturb');
  });

  it('sets the mobile number, and keeps a refused one on screen', async () => {
    await press('Settings');
    await press(/Ring my mobile/);
    type('Mobile number', '555');
    await press('Save');
    await see(/Enter a full phone number/);

    ports.server.answer('setMobileNumber', ({ number }) =>
      number.startsWith('+1') ? null : Promise.reject(new Failure('number_not_allowed')),
    );
    type('Mobile number', '+44 20 7946 0018');
    await press('Save');
    await see(/can’t ring this number/);
    expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('+44 20 7946 0018');

    type('Mobile number', '202.555.0177');
    await press('Save');
    await see(/reached: \(202\) 555-0177/);
  });

  it('warns of unsent items before signing out', async () => {
    act(() => ports.device.setOnline(false));
    await act(() => app.store.dispatch(sendMessage('peer', 'Unsent')));
    act(() => void app.store.dispatch(formKept({ id: 'client', changes: { name: 'Half typed' } })));
    await press('Settings');
    await press('Sign out');
    await see(/2 items have not been sent yet/);
    await press('Sign out');
    expect(await see('Setup')).toBeOnTheScreen();
  });

  it('fills the keypad from a tel: link, and does not dial', async () => {
    await press('Settings');
    await act(async () => ports.device.openLink('tel:%2B1-202-555-0123'));
    expect(await screen.findByLabelText('Number')).toHaveDisplayValue(/^\+1.?202.?555.?0123$/);
    expect(ports.engine.dialled).toEqual([]);
  });

  it('leaves the call screen for a link or a notice, and keeps the call', async () => {
    await act(async () => ports.engine.incoming());
    await press('Answer');
    await act(async () => ports.device.openLink('tel:201'));
    expect(screen.getByLabelText('Number')).toHaveDisplayValue('201');
    expect(screen.getByRole('button', { name: /^Return to call/ })).toBeOnTheScreen();
  });

  it('does not repeat an old alert when Android opens a new window on the running app', async () => {
    await act(async () =>
      ports.device.openLink(writeSetupLink({ v: 1, domain: 'pbx.example.com', ext: '204', token: 'used' })),
    );
    expect(screen.getByText(/already set up/)).toBeOnTheScreen();
    screen.unmount();
    open(app);
    await see('Connected');
    expect(screen.queryByText(/already set up/)).toBeNull();
  });

  it('shows a way back from a crashed screen, and leaves the call up', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    await act(async () => ports.engine.incoming());
    await press('Answer');
    await press('Minimize call');
    await press('Settings');
    mockAgreement.crashes = true;
    await press('License agreement');
    await see('This screen ran into a problem');
    mockAgreement.crashes = false;
    jest.mocked(console.error).mockRestore();

    await press('Back');
    await see('My presence');
    expect([...ports.engine.calls.values()]).toMatchObject([{ answered: true }]);
  });
});

it('opens the screen of a notice that started the app', async () => {
  ports.server.put('directory', {
    id: 'peer',
    tenantId: 'tenant-1',
    name: 'Noor Haddad',
    extension: '205',
    active: true,
  });
  ports.push.respond({
    action: 'open',
    notice: { id: 'n', kind: 'message', peerId: 'peer', senderName: 'Noor Haddad', body: 'Hi' },
  });
  open(await startSignedIn(ports));
  expect(await screen.findByRole('heading', { name: 'Noor Haddad' })).toBeOnTheScreen();
});
