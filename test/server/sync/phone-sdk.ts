// Import this before anything that uses Firebase.
import { PHONE_SDK } from '../../support/phone-sdk';

for (const [name, make] of Object.entries(PHONE_SDK)) {
  jest.doMock(name, () => make(() => jest.requireActual(name)));
}
