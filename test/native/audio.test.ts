import { emit, expoModules, isAndroid, nativeModules, phone, resetPhone, settled } from './support';

import { Vibration } from 'react-native';

import { createCallAudio } from '@/src/infrastructure/device/audio/call-audio.adapter';

const { InCallManager } = nativeModules;
let audio;
let routes;
let interruptions;

jest.useFakeTimers();
beforeEach(() => {
  jest.clearAllTimers();
  resetPhone();
  audio = createCallAudio();
  interruptions = [];
  audio.onInterruption((interrupted) => interruptions.push(interrupted));
  audio.onRoutes((reported) => (routes = reported));
});

async function heard() {
  await settled();
  return { sounds: [...phone.sounds], inCall: phone.callSession };
}
const kinds = () => routes.available.map(({ kind }) => kind);
const idOf = (kind: string) => routes.available.find((route) => route.kind === kind).id;

test('opening the app leaves the audio alone', async () => {
  audio.setInCall(false);
  await settled();
  expect(phone.audioMode).toBeNull();
});

test('a ring follows the silent switch and vibrates, and answering swaps it for the call', async () => {
  audio.play('ringtone');
  expect(await heard()).toEqual({ sounds: ['ringtone'], inCall: false });
  expect(phone.audioMode.playsInSilentMode).toBe(false);
  if (isAndroid) {
    const [tone, , vibration] = InCallManager.startRingtoneWithVibration.mock.lastCall;
    expect([tone, vibration.reduce((sum, ms) => sum + ms)]).toEqual(['_DEFAULT_', 30_000]);
  } else expect(Vibration.vibrate).toHaveBeenCalledWith(expect.any(Array), true);

  audio.setInCall(true);
  audio.play(null);
  expect(await heard()).toEqual({ sounds: [], inCall: true });
  expect(phone.audioMode).toMatchObject({ playsInSilentMode: true, shouldPlayInBackground: true });
  expect(Vibration.cancel).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
});

test('no sound or key takes the audio from a call', async () => {
  audio.setInCall(true);
  for (const [asked, played] of [
    ['ringback', 'ringback'],
    ['waiting', 'waiting'],
    ['ringtone', 'waiting'],
  ]) {
    audio.play(asked);
    expect(await heard()).toEqual({ sounds: [played], inCall: true });
  }
  audio.play(null);
  ['5', '+', '#'].forEach(audio.playKey);
  expect(await heard()).toEqual({ sounds: ['key-hash'], inCall: true });
  expect(expoModules.ExpoHaptics.selectionAsync).toHaveBeenCalledTimes(3);
});

test("a call's last tone is heard at the ear before the audio is given back", async () => {
  audio.setInCall(true);
  await settled();
  audio.setInCall(false);
  audio.play('busy');
  expect(await heard()).toEqual({ sounds: ['busy'], inCall: true });
  jest.runOnlyPendingTimers();
  expect(await heard()).toEqual({ sounds: [], inCall: false });
});

test('a waiting call rings aloud once the first has ended', async () => {
  audio.setInCall(true);
  audio.play('waiting');
  await settled();
  audio.setInCall(false);
  audio.play('ringtone');
  expect(await heard()).toEqual({ sounds: ['ringtone'], inCall: false });
});

test('a refused audio mode neither silences the ring nor leaves a call without its session', async () => {
  const refuse = () => expoModules.ExpoAudio.setAudioModeAsync.mockRejectedValueOnce(new Error('In use'));
  refuse();
  audio.play('ringtone');
  expect(await heard()).toEqual({ sounds: ['ringtone'], inCall: false });
  refuse();
  audio.play(null);
  audio.setInCall(true);
  expect(await heard()).toEqual({ sounds: [], inCall: true });
});

if (isAndroid) {
  test('routes follow the headsets, and one can be chosen', async () => {
    emit('onAudioDeviceChanged', {
      availableAudioDeviceList: '["BLUETOOTH","SPEAKER_PHONE","WIRED_HEADSET","EARPIECE"]',
      selectedAudioDevice: 'BLUETOOTH',
    });
    expect(kinds()).toEqual(['earpiece', 'speaker', 'wired', 'bluetooth']);
    expect(routes.currentId).toBe(idOf('bluetooth'));
    await audio.chooseRoute(idOf('speaker'));
    expect(InCallManager.chooseAudioRoute).toHaveBeenCalledWith('SPEAKER_PHONE');
  });

  test('a mobile call interrupts, a chime does not, and a music player gives way', async () => {
    audio.setInCall(true);
    await settled();
    const [chime, mobileCall, regained, music] = [-3, -2, 1, -1];
    for (const eventCode of [chime, mobileCall, regained, music]) emit('onAudioFocusChange', { eventCode });
    expect(interruptions).toEqual([true, false]);
    expect(InCallManager.start).toHaveBeenCalledTimes(2);
  });

  test('a call keeps its audio when the app is swiped away', async () => {
    audio.setInCall(true);
    await settled();
    InCallManager.stop();
    emit('onWindowClosed');
    expect(phone.callSession).toBe(true);
  });
} else {
  const reroute = (inputs: string[], output: string) => {
    phone.ports = { inputs: ['MicrophoneBuiltIn', ...inputs], outputs: [output] };
    emit('onRouteChange');
  };

  test('routes follow the headsets, and one can be chosen', async () => {
    expect(kinds()).toEqual(['earpiece', 'speaker']);
    reroute(['BluetoothHFP', 'MicrophoneWired'], 'BluetoothHFP');
    expect(kinds()).toEqual(['earpiece', 'speaker', 'wired', 'bluetooth']);
    expect(routes.currentId).toBe(idOf('bluetooth'));

    await audio.chooseRoute(idOf('speaker'));
    await audio.chooseRoute(idOf('wired'));
    expect(InCallManager.setForceSpeakerphoneOn.mock.calls).toEqual([[1], [-1]]);
    expect(expoModules.LongcordAudioSession.preferInput.mock.calls).toEqual([
      [expect.arrayContaining(['MicrophoneWired'])],
    ]);
  });

  test('the screen goes dark only at the earpiece', async () => {
    audio.setInCall(true);
    await settled();
    reroute([], 'Speaker');
    expect(InCallManager.stopProximitySensor).toHaveBeenCalledTimes(1);
    reroute([], 'Receiver');
    expect(InCallManager.startProximitySensor).toHaveBeenCalledTimes(1);
  });

  test("a ring is not left at the ear when the library restores the last call's mode late", async () => {
    audio.setInCall(true);
    await settled();
    const { audioMode } = phone;
    audio.setInCall(false);
    await settled();
    Object.assign(phone, { audioMode });
    audio.play('ringtone');
    await settled();
    expect(phone.audioMode).toMatchObject({ allowsRecording: false, playsInSilentMode: false });
  });

  test('a mobile call interrupts', () => {
    for (const began of [true, false]) emit('onInterruption', { began });
    expect(interruptions).toEqual([true, false]);
  });
}
