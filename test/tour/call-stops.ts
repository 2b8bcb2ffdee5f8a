import { expectNoCall } from '../support/app/call-steps';

async function dial({ field, openTab, press, words }, number: string) {
  await openTab(words.common.tabs.Keypad);
  await field(words.calls.keypad.number).fill(number);
  await press(words.common.call);
}

export async function calls(tourist) {
  const { company, pbx, stop, press, words } = tourist;
  const text = words.calls;
  const ring = (number: string) =>
    pbx.ring({ domain: company.domain, extension: company.people[0].extension, number });

  await ring('+14155550122');
  await stop('call-incoming', text.decline);
  await press(text.answer);
  await stop('call-active', new RegExp(Object.values(text.grades).join('|')), { wide: true });
  await press(text.keys);
  await stop('call-keys', text.hideKeys);
  await press(text.hideKeys);
  await press(text.minimise);
  await stop('call-bar', 'Pier 9 planning');
  await press(new RegExp(`^${text.returnToCall}`));

  await ring('+13125550147');
  await stop('call-waiting', text.answerHolds);
  await press(text.decline);

  await press(text.transfer);
  await stop('transfer-picker', 'Chloé');
  await tourist.page.getByRole('dialog', { name: text.screen }).getByRole('searchbox').fill('(617) 555-0188');
  await press(new RegExp(words.contacts.useNumber));
  await stop('transfer-choice', text.transferChoice);
  await press(text.askFirst);
  await stop('transfer-asking', text.completeTransfer);
}

export async function troubledCalls(tourist) {
  const { page, network, pbx, signedIn, stop, press, words } = tourist;
  const text = words.calls;
  const pbxPort = Number(new URL(pbx.socketUrl).port);

  await dial(tourist, '299');
  await stop('call-failed', text.advice.unknown_number);
  await press(words.common.close);

  const colleague = await signedIn(1);
  await dial(tourist, colleague.extension);
  await tourist.button(text.mute).waitFor();
  await stop('call-ringing', text.status.ringing);
  await colleague.button('Answer').click();

  await page.evaluate(() => void (RTCPeerConnection.prototype.getStats = async () => new Map()));
  await stop('call-no-audio', text.noAudio);
  network.refuses = (port) => port === pbxPort;
  network.cut(pbxPort);
  await stop('call-reconnecting', text.reconnecting);
  network.reset();
  await page.keyboard.press('Escape');
  await expectNoCall(tourist);
}
