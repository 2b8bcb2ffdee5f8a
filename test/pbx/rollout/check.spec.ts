import { createServer } from 'node:http';

import { seedCompany } from '@/dev/seed/seed-company';

import { freePort, listen } from '../../support/processes';
import { admin } from '../../support/run-admin';
import { expect, test } from '../fixtures';
import { typeCommand } from './terminal';

test('check names the step that fails, and what to mend', async ({ asterisk, company }) => {
  async function findingsFor(options) {
    const { domain } = await seedCompany({ socketUrl: asterisk.socketUrl, ...options });
    const { code, stdout } = await admin('check', domain);
    return `${stdout.replace(/ +/g, ' ')}exit ${code}`;
  }
  const plain = createServer();
  const logins = [{ ...asterisk.logins[0], password: asterisk.logins[1].password }];

  expect(await findingsFor({})).toMatch(
    /^OK Certificate .*Renew it now.\nOK WebSocket .*\nOK Registration .*\nexit 0/,
  );
  expect(await findingsFor({ logins: [] })).toMatch(/OK Registration A wrong password .*\nexit 0/);
  expect(await findingsFor({ logins })).toMatch(/FAILED Registration Extension \d+ is refused.*\nexit 1/);
  expect(await findingsFor({ socketUrl: `${asterisk.socketUrl}-typo` })).toMatch(
    /FAILED WebSocket .*404.* path is \/ws/,
  );
  expect(await findingsFor({ socketUrl: `wss://127.0.0.1:${await freePort()}/ws` })).toMatch(
    /FAILED Certificate .*Nothing listens/,
  );
  expect(await findingsFor({ socketUrl: `wss://127.0.0.1:${await listen(plain)}/ws` })).toMatch(
    /does not speak TLS/,
  );
  plain.close();

  const untrusting = await typeCommand(`NODE_EXTRA_CA_CERTS= npm run admin -- check ${company.domain}`);
  expect(untrusting).toMatchObject({
    code: 1,
    stdout: expect.stringMatching(/will not trust this certificate/),
  });
});
