import type { Command } from 'commander';

import { requireTenant } from '@/functions/src/companies/company.store';
import { listExtensions, requireExtensions } from '@/functions/src/extensions/extension.store';
import { withSipPasswords } from '@/functions/src/extensions/sip-secret.store';

import { checkPhoneSystem } from '../check/check-phone-system';
import { table } from '../table';
import type { Tool } from '../tool';
import { asDomain, asExtension } from './arguments';

/** Stands in until the company has an extension. */
const NOBODY = { extension: '000000', sipUsername: '000000', password: null };

export function registerCheckCommand(program: Command, tool: Tool): void {
  program
    .command('check')
    .description("try the phone system's certificate, WebSocket and a registration; no phone is disturbed")
    .argument('<domain>', "the company's domain", asDomain)
    .option('--extension <extension>', 'whose login to try (default: the first with a password)', asExtension)
    .action(async (domain: string, { extension }: { extension?: string }) => {
      const context = tool.context();
      const { company, phoneSystem } = await requireTenant(context, domain);
      const holders = await (extension
        ? requireExtensions(context, company.id, [extension])
        : listExtensions(context, company.id));
      const logins = await withSipPasswords(context, company.id, holders);
      const login = logins.find(({ password }) => password) ?? logins[0] ?? NOBODY;

      const findings = await checkPhoneSystem(context, phoneSystem, login);
      tool.report(findings, table(findings.map(({ step, ok, text }) => [ok ? 'OK' : 'FAILED', step, text])));
      if (findings.some(({ ok }) => !ok)) tool.fail();
    });
}
