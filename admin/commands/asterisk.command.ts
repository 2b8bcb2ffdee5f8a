import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Command } from 'commander';
import * as z from 'zod/mini';

import { Failure } from '@/contracts/failures';
import { issueHookKey, requireTenant, type Tenant } from '@/functions/src/companies/company.store';
import type { ServerContext } from '@/functions/src/core/context';
import { matchesHash } from '@/functions/src/core/hashing';
import { listExtensions } from '@/functions/src/extensions/extension.store';
import { readSipPasswords } from '@/functions/src/extensions/sip-secret.store';

import { renderAsteriskFiles } from '../asterisk-files';
import { asteriskValues } from '../asterisk-values';
import type { Tool } from '../tool';
import { asDomain, fitting } from './arguments';

interface AsteriskOptions {
  out?: string;
  trunk: string;
  hookUrl?: string;
  newKey?: boolean;
  certificateFile?: string;
  keyFile?: string;
}

const KEY_HOLDER = 'extensions-longcord.conf';

const matching = (pattern: RegExp, advice: string): ((typed: string) => string) =>
  fitting(z.string().check(z.regex(pattern)), advice);
const asEndpoint = matching(/^[\w.-]+$/, 'An endpoint is named with letters, digits, dots and dashes.');
const asHookUrl = matching(/^https:\/\/[\w.:/-]+$/, 'Give an https:// address with no query.');

function deployedHookUrl({ auth }: ServerContext): string {
  const region = process.env.LONGCORD_FUNCTIONS_REGION || 'us-central1';
  return `https://${region}-${auth.app.options.projectId}.cloudfunctions.net/hook`;
}

/** A new key closes the running phone system's rooms until the new files are in, so it is never a side effect. */
async function hookKeyFor(
  context: ServerContext,
  { phoneSystem: { domain, hookKeyHash } }: Tenant,
  { folder, newKey }: { folder: string; newKey?: boolean },
): Promise<string> {
  if (newKey || !hookKeyHash) return issueHookKey(context, domain);
  const file = path.join(folder, KEY_HOLDER);
  const key = existsSync(file) && /^LONGCORD_HOOK_KEY=(\w+)/m.exec(readFileSync(file, 'utf8'))?.[1];
  if (key && matchesHash(key, hookKeyHash)) return key;
  throw new Failure(
    'invalid_request',
    `${domain} has a hook key already. To keep it, copy the phone system's ${KEY_HOLDER} into ${folder}. ` +
      'Or give --new-key, which stops the old one at once.',
  );
}

async function writeConfiguration(tool: Tool, domain: string, options: AsteriskOptions): Promise<void> {
  const { out, trunk, hookUrl: givenHookUrl, newKey, ...certificate } = options;
  const context = tool.context();
  const tenant = await requireTenant(context, domain);
  const { company, phoneSystem } = tenant;
  const passwords = await readSipPasswords(context, company.id);
  const extensions = (await listExtensions(context, company.id)).map((holder) => ({
    extension: holder.extension,
    name: holder.name,
    username: holder.sipUsername,
    password: passwords.get(holder.extension) ?? '',
    callerIdNumber: holder.callerIdNumber ?? company.mainNumber,
  }));
  const render = (hookUrl: string, hookKey: string): Record<string, string> =>
    renderAsteriskFiles({
      values: {
        ...asteriskValues({ ...phoneSystem, company, extensions, trunk, hookUrl, hookKey }),
        ...certificate,
      },
      extensions: extensions.filter(({ password }) => password),
    });

  // Whatever can fail does so before a key is issued.
  let files = render('', '');
  const folder = path.resolve(out ?? path.join('asterisk-files', domain));
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const hookUrl = company.features.dialplan ? (givenHookUrl ?? deployedHookUrl(context)) : null;
  if (hookUrl) files = render(hookUrl, await hookKeyFor(context, tenant, { folder, newKey }));
  else tool.warn('The dialplan feature is off, so these files ask no hook: any caller can enter a room.');
  for (const [name, text] of Object.entries(files))
    writeFileSync(path.join(folder, name), text, { mode: 0o600 });

  const leftOut = extensions.filter(({ password }) => !password).map(({ extension }) => extension);
  if (leftOut.length > 0)
    tool.warn(`With no stored SIP password, these get no endpoint: ${leftOut.join(', ')}.`);
  tool.report(
    { folder, files: Object.keys(files), hookUrl, leftOut },
    `Asterisk's files written to ${folder}. They hold secrets. documents/phone-system.md says how to install them.`,
  );
}

export function registerAsteriskCommand(program: Command, tool: Tool): void {
  program
    .command('asterisk')
    .description("write the company's Asterisk configuration: endpoints, dialplan and rooms")
    .argument('<domain>', "the company's domain", asDomain)
    .option('--out <folder>', 'where to write it (default: asterisk-files/DOMAIN)')
    .option('--trunk <endpoint>', 'the endpoint that carries outside calls', asEndpoint, 'trunk')
    .option('--hook-url <address>', "of the hook function (default: the project's own)", asHookUrl)
    .option('--new-key', 'replace the hook key; the old one stops working at once')
    .option('--certificate-file <path>', 'the TLS certificate chain, on the phone system')
    .option('--key-file <path>', 'its private key, on the phone system')
    .action((domain: string, options: AsteriskOptions) => writeConfiguration(tool, domain, options));
}
