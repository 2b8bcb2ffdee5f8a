import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Command } from 'commander';

import { Failure } from '@/contracts/failures';
import { issueHookKey, requireTenant, type PhoneSystemRecord } from '@/functions/src/companies/company.store';
import type { ServerContext } from '@/functions/src/core/context';
import { matchesHash } from '@/functions/src/core/hashing';
import { listExtensions } from '@/functions/src/extensions/extension.store';
import { withSipPasswords } from '@/functions/src/extensions/sip-secret.store';

import { readEarlierChoices, type AsteriskChoices } from '../asterisk-choices';
import { renderAsteriskFiles } from '../asterisk-files';
import { asteriskValues } from '../asterisk-values';
import type { Tool } from '../tool';
import { asDomain, matching } from './arguments';

type AsteriskOptions = AsteriskChoices & { out?: string; newKey?: boolean };

const asEndpoint = matching(/^[\w.-]+$/, 'An endpoint is named with letters, digits, dots and dashes.');
const asHookUrl = matching(/^https:\/\/[\w.:/-]+$/, 'Give an https:// address with no query.');

/** The region has no default here: a wrong address would close every room, and nothing would say why. */
function deployedHookUrl({ auth }: ServerContext): string {
  const region = process.env.LONGCORD_FUNCTIONS_REGION;
  if (region) return `https://${region}-${auth.app.options.projectId}.cloudfunctions.net/hook`;
  throw new Failure(
    'invalid_request',
    "Set LONGCORD_FUNCTIONS_REGION to the functions' region, such as us-central1, or give --hook-url.",
  );
}

/** A new key closes the running phone system's rooms until the new files are in, so it is never a side effect. */
async function hookKeyFor(
  context: ServerContext,
  { domain, hookKeyHash }: PhoneSystemRecord,
  { hookKey, newKey }: AsteriskOptions,
  folder: string,
): Promise<string> {
  if (newKey || !hookKeyHash) return issueHookKey(context, domain);
  if (hookKey && matchesHash(hookKey, hookKeyHash)) return hookKey;
  throw new Failure(
    'invalid_request',
    `${domain} has a hook key already. To keep it, copy the phone system's extensions-longcord.conf into ` +
      `${folder}. Or give --new-key, which stops the old one at once.`,
  );
}

async function writeConfiguration(tool: Tool, domain: string, options: AsteriskOptions): Promise<void> {
  const { out = path.join('asterisk-files', domain), newKey, ...given } = options;
  const folder = path.resolve(out);
  const choices = { trunk: 'trunk', ...readEarlierChoices(folder), ...given };
  const context = tool.context();
  const { company, phoneSystem } = await requireTenant(context, domain);
  const holders = await withSipPasswords(context, company.id, await listExtensions(context, company.id));
  const extensions = holders.map((holder) => ({
    extension: holder.extension,
    name: holder.name,
    username: holder.sipUsername,
    password: holder.password ?? '',
    callerIdNumber: holder.callerIdNumber ?? company.mainNumber,
  }));
  const site = { ...phoneSystem, ...choices, company, extensions };
  const render = (hookUrl: string, hookKey: string): Record<string, string> =>
    renderAsteriskFiles({
      values: { ...choices, ...asteriskValues({ ...site, hookUrl, hookKey }) },
      extensions: extensions.filter(({ password }) => password),
    });

  // Whatever can fail does so before a key is issued.
  let files = render('', '');
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const hookUrl = company.features.dialplan ? (choices.hookUrl ?? deployedHookUrl(context)) : null;
  if (hookUrl)
    files = render(hookUrl, await hookKeyFor(context, phoneSystem, { ...choices, newKey }, folder));
  else tool.warn('The dialplan feature is off, so these files ask no hook: any caller can enter a room.');
  for (const [name, text] of Object.entries(files))
    writeFileSync(path.join(folder, name), text, { mode: 0o600 });

  const leftOut = extensions.filter(({ password }) => !password).map(({ extension }) => extension);
  if (leftOut.length > 0)
    tool.warn(`With no stored SIP password, these get no endpoint: ${leftOut.join(', ')}.`);
  const { trunk } = choices;
  tool.report(
    { folder, files: Object.keys(files), trunk, hookUrl, leftOut },
    `Asterisk's files written to ${folder}, with the trunk "${trunk}" and ${hookUrl ?? 'no hook'}.\n` +
      'They hold secrets. documents/phone-system.md says how to install them.',
  );
}

export function registerAsteriskCommand(program: Command, tool: Tool): void {
  program
    .command('asterisk')
    .description("write the company's Asterisk configuration: endpoints, dialplan and rooms")
    .argument('<domain>', "the company's domain", asDomain)
    .option('--out <folder>', 'where to write it (default: asterisk-files/DOMAIN)')
    .option('--trunk <endpoint>', 'the endpoint that carries outside calls (at first trunk)', asEndpoint)
    .option('--hook-url <address>', "of the hook function (at first the project's own)", asHookUrl)
    .option('--new-key', 'replace the hook key; the old one stops working at once')
    .option('--certificate-file <path>', 'the TLS certificate chain, on the phone system')
    .option('--key-file <path>', 'its private key, on the phone system')
    .addHelpText('after', "\nWhat is not named stays as it is in the folder's files.")
    .action((domain: string, options: AsteriskOptions) => writeConfiguration(tool, domain, options));
}
