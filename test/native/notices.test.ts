import {
  expoModules,
  isAndroid,
  launchBy,
  moveApp,
  nativeModules,
  phone,
  resetPhone,
  settled,
  tap,
} from './support';

import { DAY_MS } from '@/contracts/limits';
import { createPushGateway } from '@/src/infrastructure/notices/push-gateway.adapter';

import { callNotice, messageNotice, reminderNotice, sampleWording } from '../support/sample-notices';

let push;

jest.useFakeTimers();
beforeEach(async () => {
  jest.clearAllTimers();
  resetPhone();
  push = createPushGateway();
  push.setWording(sampleWording);
  await push.registerToken('device-1');
});

async function responsesOf(gateway) {
  await settled();
  const responses = [];
  gateway.onResponse((response) => responses.push(response));
  return responses;
}

test('a notice is shown in its channel, replaced by its id, opened by a tap and dismissed', async () => {
  const responses = await responsesOf(push);
  await push.show({ ...messageNotice, senderName: 'Earlier' });
  await push.show(messageNotice);
  expect([...phone.tray.values()]).toMatchObject([
    { title: 'Bo', body: 'message', trigger: isAndroid ? { channelId: 'messages' } : null },
  ]);

  await tap(phone.tray.get(messageNotice.id));
  for (const notice of [undefined, '{', '7', '{"id":1}']) await tap({ data: { notice } });
  expect(responses).toEqual([{ notice: messageNotice, action: 'open' }]);
  await push.dismiss(messageNotice.id);
  expect(phone.tray.size).toBe(0);
  expect(expoModules.ExpoPushTokenManager.getDevicePushTokenAsync).not.toHaveBeenCalled();
});

test('a call can be answered, declined or opened from its notification', async () => {
  const responses = await responsesOf(push);
  await push.show(callNotice);
  for (const button of ['answer', 'decline', undefined]) await tap(phone.tray.get(callNotice.id), button);
  expect(responses).toEqual(['answer', 'decline', 'open'].map((action) => ({ notice: callNotice, action })));
});

test.each([
  ['Answer', callNotice, 'answer'],
  ['a tap on a message', messageNotice, undefined],
])('%s that starts the app reaches the first listener, once', async (_name, notice, button) => {
  await push.show(notice);
  launchBy(phone.tray.get(notice.id), button);
  const restarted = createPushGateway();
  expect(await responsesOf(restarted)).toEqual([{ notice, action: button ?? 'open' }]);
  expect(await responsesOf(restarted)).toEqual([]);
});

test('a call that ends as it begins leaves no notification', async () => {
  await Promise.all([push.show(callNotice), push.dismiss(callNotice.id)]);
  expect(phone.tray.size).toBe(0);
});

test('without permission nothing is shown, and nothing fails', async () => {
  phone.grants.notifications = 'denied';
  await Promise.all([push.show(callNotice), push.show(messageNotice)]);
  expect(phone.tray.size).toBe(0);
});

test('a reminder a month ahead is left with the system, and shown once, on time, by a running app', async () => {
  const at = Date.now() + 30 * DAY_MS;
  await push.show(reminderNotice, at);
  await jest.advanceTimersByTimeAsync(30 * DAY_MS - 1);
  expect(phone.tray.size).toBe(0);
  expect(phone.scheduled.get(reminderNotice.id).trigger.timestamp).toBe(at + 5000);

  await jest.advanceTimersByTimeAsync(1);
  expect([phone.tray.size, phone.scheduled.size]).toEqual([1, 0]);
});

test('sign-out removes everything, and nothing more is shown', async () => {
  await push.keepAwake('line');
  await Promise.all([push.show(callNotice), push.show(reminderNotice, Date.now() + DAY_MS)]);
  await push.unregisterToken();
  await push.show(messageNotice);
  expect([phone.tray.size, phone.scheduled.size, jest.getTimerCount()]).toEqual([0, 0, 0]);
  expect(phone).toMatchObject({ service: null, wakeLock: false });
});

if (isAndroid) {
  // ServiceInfo's FOREGROUND_SERVICE_TYPE values.
  const [SPECIAL_USE, MICROPHONE] = [1 << 30, 1 << 7];
  const serviceTypes = () => settled().then(() => phone.service?.android.foregroundServiceTypes);

  test("a call takes the whole screen without a second ringtone, and the caller's name stays text", async () => {
    await push.show({ ...callNotice, caller: '<b>A & B</b>' });
    const { title, android } = phone.tray.get(callNotice.id);
    expect(title).toBe('&lt;b>A &amp; B&lt;/b>');
    expect(android).toMatchObject({ category: 'call', fullScreenAction: { launchActivity: 'default' } });
    expect(android.actions.map(({ title, pressAction }) => [title, pressAction.launchActivity])).toEqual([
      ['Decline', undefined],
      ['Answer', 'default'],
    ]);
    const [channels] = nativeModules.NotifeeApiModule.createChannels.mock.lastCall;
    const { importance, sound } = channels.find(({ id }) => id === android.channelId);
    expect({ importance, sound }).toEqual({ importance: 4, sound: undefined });
  });

  test('the line holds the service, its task and a wake lock until it is paused', async () => {
    await push.keepAwake('line');
    const { service } = phone;
    expect(await serviceTypes()).toEqual([SPECIAL_USE]);
    expect([service.title, service.taskRuns, phone.wakeLock]).toEqual(['Ready', true, true]);

    await push.keepAwake(null);
    expect(await serviceTypes()).toBeUndefined();
    expect([service.taskRuns, phone.wakeLock]).toEqual([false, false]);
  });

  test('the service starts and claims the microphone only on screen, and keeps both off screen', async () => {
    const steps = [
      ['background', 'line', undefined],
      ['active', null, [SPECIAL_USE]],
      ['background', 'call', [SPECIAL_USE]],
      ['active', null, [SPECIAL_USE, MICROPHONE]],
      ['background', 'call', [SPECIAL_USE, MICROPHONE]],
      ['background', 'line', [SPECIAL_USE]],
    ];
    for (const [appState, newPurpose, types] of steps) {
      moveApp(appState);
      if (newPurpose) await push.keepAwake(newPurpose);
      expect(await serviceTypes()).toEqual(types);
    }
  });

  test('the microphone is not claimed without its permission', async () => {
    phone.grants.microphone = 'denied';
    await push.keepAwake('call');
    expect(await serviceTypes()).toEqual([SPECIAL_USE]);
  });
} else {
  test("a call's notification has Answer, which opens the app, and Decline, which does not", async () => {
    await push.show(callNotice);
    const [category, buttons] =
      expoModules.ExpoNotificationCategoriesModule.setNotificationCategoryAsync.mock.lastCall;
    expect(phone.tray.get(callNotice.id).categoryIdentifier).toBe(category);
    expect(buttons).toMatchObject([
      { identifier: 'answer', buttonTitle: 'Answer', options: { opensAppToForeground: true } },
      { identifier: 'decline', buttonTitle: 'Decline', options: { opensAppToForeground: false } },
    ]);
  });
}
