import './phone-sdk';

import { startHeadlessPhone } from '../../support/headless-phone';

const running = [];

afterEach(() => Promise.all(running.splice(0).map((phone) => phone.kill())));

export const runPhone: typeof startHeadlessPhone = async (...given) => {
  const phone = await startHeadlessPhone(...given);
  running.push(phone);
  await phone.synced();
  return phone;
};
