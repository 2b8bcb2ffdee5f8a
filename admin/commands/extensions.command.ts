import { Option, type Command } from 'commander';

import { accountSchema, type Account } from '@/contracts/account';
import { emergencyNumbersOf, type DialRules } from '@/contracts/dialling';
import { Failure } from '@/contracts/failures';
import { COMPANY_DEFAULTS } from '@/functions/src/companies/company.service';
import type { Tenant } from '@/functions/src/companies/company.store';
import { listExtensions, requireExtensions } from '@/functions/src/extensions/extension.store';
import { removeExtension } from '@/functions/src/extensions/holder.service';
import type { ExtensionEntry } from '@/functions/src/extensions/import.rules';
import { importExtensions } from '@/functions/src/extensions/import.service';
import { passwordStateOf, withSipSecrets } from '@/functions/src/extensions/sip-secret.store';

import type { Cells } from '../extension-list/columns';
import { readEntry } from '../extension-list/read-entry';
import { readExtensionList } from '../extension-list/read-list';
import { table } from '../table';
import type { Tool } from '../tool';
import { newPasswordAdvice, voicemailAdvice } from './advice';
import { asExtension, asRegion, chosenTenant, domainOption, listOf, type CompanyChoice } from './arguments';

interface SaveOptions extends CompanyChoice {
  rename?: boolean;
  reassign?: boolean;
}
type ImportOptions = SaveOptions & { region?: string; dryRun?: boolean };
type AddOptions = SaveOptions & Cells & { role?: Account['role']; passwordStdin?: boolean };

const HEADINGS = ['Extension', 'Name', 'E-mail', 'Caller ID', 'SIP password'];

function warnOfEmergencyNumbers(tool: Tool, entries: ExtensionEntry[], rules: DialRules): void {
  const emergency = new Set(emergencyNumbersOf(rules));
  for (const { extension } of entries.filter((entry) => emergency.has(entry.extension))) {
    tool.warn(
      `Extension ${extension} is also an emergency number. Whoever dials it is asked which they mean.`,
    );
  }
}

async function save(
  tool: Tool,
  tenant: Tenant,
  entries: ExtensionEntry[],
  options: SaveOptions,
): Promise<void> {
  warnOfEmergencyNumbers(tool, entries, tenant.company);
  const results = await importExtensions(tool.context(), tenant, entries, {
    holderChange: options.reassign ? 'reassign' : options.rename ? 'rename' : undefined,
    onProgress: (done) => tool.progress(done, entries.length),
  });

  const counts = { added: 0, updated: 0, reassigned: 0, unchanged: 0 };
  for (const { extension, outcome, needsNewPassword } of results) {
    counts[outcome] += 1;
    if (needsNewPassword) tool.warn(newPasswordAdvice(extension));
  }
  const handedOn = results.flatMap(({ extension, outcome }) => (outcome === 'reassigned' ? extension : []));
  if (handedOn.length > 0) tool.warn(voicemailAdvice(handedOn));
  const summary = Object.entries(counts).map(([outcome, count]) => `${count} ${outcome}`);
  tool.report(results, `Extensions: ${summary.join(', ')}.`);
}

async function importList(tool: Tool, file: string, options: ImportOptions): Promise<void> {
  const tenant = await chosenTenant(tool, options);
  const entries = await readExtensionList(file, options.region ?? tenant.company.region, tool.warn);
  await save(tool, tenant, entries, options);
}

async function previewList(tool: Tool, file: string, { region, domain }: ImportOptions): Promise<void> {
  const rules = region ? { ...COMPANY_DEFAULTS, region } : (await chosenTenant(tool, { domain })).company;
  const entries = await readExtensionList(file, rules.region, tool.warn);
  warnOfEmergencyNumbers(tool, entries, rules);
  const people = entries.map(({ extension, name, email = null, callerIdNumber = null, password }) => ({
    extension,
    name,
    email,
    callerIdNumber,
    hasSecret: !!password,
  }));
  const rows = people.map(({ hasSecret, ...cells }) => [
    ...Object.values(cells),
    hasSecret ? 'given' : 'none',
  ]);
  tool.report(people, `${table([HEADINGS, ...rows])}\nA dry run: nothing was written.`);
}

async function saveOne(
  tool: Tool,
  extension: string,
  options: AddOptions,
  mustExist: boolean,
): Promise<void> {
  const tenant = await chosenTenant(tool, options);
  const [holder] = mustExist ? await requireExtensions(tool.context(), tenant.company.id, [extension]) : [];
  const name = options.name ?? holder?.name;
  const password = options.passwordStdin ? await tool.readSecret() : undefined;
  const result = readEntry({ ...options, extension, name, password }, tenant.company.region);
  if ('causes' in result)
    throw new Failure('invalid_request', `Nothing was written: ${result.causes.join('; ')}.`);
  await save(
    tool,
    tenant,
    [{ ...result.entry, role: options.role, isAnotherPerson: options.reassign }],
    options,
  );
}

async function list(tool: Tool, options: CompanyChoice): Promise<void> {
  const { company } = await chosenTenant(tool, options);
  const holders = await listExtensions(tool.context(), company.id);
  const people = (await withSipSecrets(tool.context(), company.id, holders)).map(([holder, secret]) => ({
    extension: holder.extension,
    name: holder.name,
    email: holder.email,
    callerIdNumber: holder.callerIdNumber ?? company.mainNumber,
    sipPassword: passwordStateOf(secret),
    sipUsername: holder.sipUsername,
    role: holder.role,
  }));
  tool.report(people, table([[...HEADINGS, 'SIP login', 'Role'], ...people.map(Object.values)]));
}

async function remove(tool: Tool, extensions: string[], options: CompanyChoice): Promise<void> {
  const { company } = await chosenTenant(tool, options);
  const removed = [];
  for (const { extension, name } of await requireExtensions(tool.context(), company.id, extensions)) {
    const { needsNewPassword } = await removeExtension(tool.context(), company.id, extension);
    if (needsNewPassword) tool.warn(newPasswordAdvice(extension));
    removed.push({ extension, name, needsNewPassword });
  }
  tool.warn(voicemailAdvice(extensions));
  tool.report(removed, removed.map(({ extension, name }) => `Removed ${extension} (${name}).`).join('\n'));
}

export function registerExtensionsCommand(program: Command, tool: Tool): void {
  const extensions = program.command('extensions').description('import, add, list or remove extensions');
  const subcommand = (name: string, description: string): Command =>
    extensions.command(name).description(description).addOption(domainOption());
  const saving = (name: string, description: string): Command =>
    subcommand(name, description)
      .option('--rename', 'a changed name or e-mail is the same person')
      .addOption(new Option('--reassign', 'it is a new person: lock the last one out').conflicts('rename'));

  saving('import', 'add and update extensions from a list; nobody is removed')
    .argument('<file>', 'a CSV file from a spreadsheet, FreePBX or 3CX')
    .option('--region <country>', "how to read its phone numbers (default: the company's region)", asRegion)
    .option('--dry-run', 'only show what the list holds; with --region it needs no project')
    .action((file: string, options: ImportOptions) =>
      (options.dryRun ? previewList : importList)(tool, file, options),
    );

  const single = { add: 'add one extension', set: 'change what is named of one extension' };
  for (const [name, description] of Object.entries(single)) {
    saving(name, description)
      .argument('<extension>', '2 to 6 digits', asExtension)
      .option('--name <name>', 'who holds it')
      .option('--email <address>', 'where the welcome message goes')
      .option('--caller-id <number>', 'its business number (at first the main number)')
      .option('--sip-username <name>', 'its SIP login name (at first the extension)')
      .option('--password-stdin', 'read its SIP password from standard input')
      .addOption(new Option('--role <role>', 'at first employee').choices(accountSchema.shape.role.options))
      .action((extension: string, options: AddOptions) => saveOne(tool, extension, options, name === 'set'));
  }

  subcommand('list', 'list the extensions').action((options: CompanyChoice) => list(tool, options));

  subcommand('remove', 'remove extensions, lock their phones out and void their setup codes')
    .argument('<extension...>', 'the extensions to remove', listOf(asExtension))
    .action((chosen: string[], options: CompanyChoice) => remove(tool, chosen, options));
}
