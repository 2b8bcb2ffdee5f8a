import { mergeTests } from '@playwright/test';

import { test as withAsterisk } from '../support/asterisk/fixtures';
import { test as withPhones } from '../support/browser/fixtures';

export { expect } from '@playwright/test';
export { expectConversation, expectHearing } from '../support/hearing';

export const test = mergeTests(withAsterisk, withPhones);
