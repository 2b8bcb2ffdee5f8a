import type { ProvisionReply } from '@/contracts/provisioning';

import { sampleSession } from './sample-session';

const { account, company, line, deviceId } = sampleSession;

export const provisionReply: ProvisionReply = {
  account,
  company,
  line,
  deviceId,
  customToken: crypto.randomUUID(),
  sipLogin: { username: account.extension, password: crypto.randomUUID() },
};
