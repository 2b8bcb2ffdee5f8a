import { EMULATORS } from '@/dev/emulators/emulator-settings';

import { breakSettings } from '../support/app/break-settings';

async function submitSetup({ field, press, words, company }, { extension, password }) {
  const { setup } = words.onboarding;
  await field(setup.domain).fill(company.domain);
  await field(setup.extension).fill(extension);
  await field(setup.password).fill(password);
  await press(setup.submit);
}

/** The first call of a function starts its process, which is slow on a busy machine. */
const provisioned = ({ button, words }) =>
  button(words.onboarding.permissions.continue).waitFor({ timeout: 90_000 });

export async function signIn(tourist) {
  const { page, press, words, company } = tourist;
  await press(words.onboarding.license.accept);
  await submitSetup(tourist, company.people[0]);
  await provisioned(tourist);
  await press(words.onboarding.permissions.continue);
  await page.getByText(words.settings.line.conditions.connected, { exact: true }).waitFor();
}

/** Ends with the database out of reach, so that no list has loaded. */
export async function firstRun(tourist) {
  const { context, network, stop, press, words, company } = tourist;
  const { license, setup, scanner, permissions } = words.onboarding;
  await press(license.decline);
  await stop('license', license.declined, { wide: true });
  await press(license.accept);
  await press(setup.submit);
  await stop('setup', setup.invalid.domain, { wide: true });

  await press(setup.scan);
  await stop('camera-denied', scanner.deniedTitle);
  await press(setup.manual);
  await context.grantPermissions(['camera']);
  await press(setup.scan);
  await stop('scanner', scanner.hint);
  await press(words.common.back);

  network.refuses = (port) => port === EMULATORS.ports.firestore;
  await submitSetup(tourist, company.people.at(-1));
  await provisioned(tourist);
  await stop('permissions', permissions.subtitle, { wide: true });
  await press(permissions.continue);
}

export async function settings({ page, stop, press, words }) {
  const { common, settings: text, onboarding } = words;
  const scrollTo = (name: string) =>
    page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());

  await press(text.title);
  await stop('settings', text.presence.title, { wide: true });
  await stop('settings-reach', text.reach.title, { arrange: () => scrollTo(text.reach.title) });
  await stop('settings-end', text.appearance.title, { arrange: () => scrollTo(text.appearance.title) });

  await press(text.signOut.action);
  await stop('sign-out', text.signOut.title);
  await press(common.cancel);
  await press(new RegExp(`^${text.mobile.title}`));
  await stop('ring-my-mobile', text.mobile.body);
  await press(common.cancel);
  await press(onboarding.license.title);
  await stop('agreement', onboarding.license.title);
  await press(common.back);

  await press(new RegExp(`^${text.lineTest.title}`));
  await press(text.lineTest.start);
  await stop('line-test', text.lineTest.again);
  await press(common.back);
  await press(common.back);
}

export async function lineTrouble({ page, context, pbx, stop, press, setOffline, words }) {
  const { common, settings: text, onboarding } = words;
  await press(text.title);
  await page.getByRole('switch', { name: text.reach.pause }).click();
  await press(common.back);
  await stop('line-paused', text.line.pausedNotice, { wide: true });
  await press(text.line.resume);

  await breakSettings(page);
  await press(text.title);
  await stop('crash', common.crashTitle);
  await press(common.back);

  await setOffline(true);
  await stop('offline', common.noInternet);
  pbx.logins.at(-1).password += ' changed';
  await setOffline(false);
  await stop('line-refused', text.line.signInNeeded);
  await press(text.line.signIn);
  await stop('sign-in-again', onboarding.newPassword.title);

  await context.clearPermissions();
  await context.grantPermissions([]);
  await stop('microphone-sheet', onboarding.microphoneSheet.title, { wide: true });
}
