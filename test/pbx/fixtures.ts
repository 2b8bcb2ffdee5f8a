import { mergeTests } from '@playwright/test';

import { test as withApp } from '../support/app/fixtures';
import { test as withAsterisk } from '../support/asterisk/fixtures';

export { expect } from '@playwright/test';
export { expectConversation, expectHearing } from '../support/hearing';

export const test = mergeTests(withAsterisk, withApp).extend({
  phoneSystem: ({ asterisk }, use) => use(asterisk),
});
