import type { Command } from 'commander';

import { Failure } from '@/contracts/failures';
import { revokeDevice } from '@/functions/src/devices/device.service';
import { listDevices, type Device } from '@/functions/src/devices/device.store';
import { passwordStateOf, withSipSecrets } from '@/functions/src/extensions/sip-secret.store';

import { table } from '../table';
import type { Tool } from '../tool';
import { newPasswordAdvice } from './advice';
import { asExtension, chosenTenant, domainOption, type CompanyChoice } from './arguments';

/** Longer than any extension, so that the two cannot be mistaken. */
const SHORT_ID_LENGTH = 12;

function report(tool: Tool, devices: Device[], heading: string): void {
  const shown = devices
    .map(({ id, extension, platform, createdAt }) => ({ id, extension, platform, createdAt }))
    .sort((one, other) => Number(one.extension) - Number(other.extension) || one.createdAt - other.createdAt);
  const rows = shown.map(({ id, extension, platform, createdAt }) => [
    id.slice(0, SHORT_ID_LENGTH),
    extension,
    platform,
    new Date(createdAt).toUTCString(),
  ]);
  const text = table([[heading, 'Extension', 'Platform', 'Set up'], ...rows]);
  tool.report(shown, shown.length > 0 ? text : 'No phone is signed in.');
}

function devicesNamed(devices: Device[], name: string): Device[] {
  const named = devices.filter(({ id, extension }) =>
    name.length < SHORT_ID_LENGTH ? extension === name : id.startsWith(name),
  );
  if (named.length > 0) return named;
  throw new Failure('not_found', `No signed-in phone has the id or extension ${name}. Nothing was revoked.`);
}

async function revoke(tool: Tool, names: string[], options: CompanyChoice): Promise<void> {
  const { company } = await chosenTenant(tool, options);
  const devices = await listDevices(tool.context(), company.id);
  const chosen = [...new Set(names.flatMap((name) => devicesNamed(devices, name)))];
  for (const { id } of chosen) await revokeDevice(tool.context(), id);
  report(tool, chosen, 'Revoked');

  const exposed = (await withSipSecrets(tool.context(), company.id, chosen)).flatMap(([device, secret]) =>
    passwordStateOf(secret) === 'blocked' ? device.extension : [],
  );
  for (const extension of new Set(exposed)) tool.warn(newPasswordAdvice(extension));
}

export function registerDevicesCommand(program: Command, tool: Tool): void {
  const devices = program.command('devices').description('list or revoke signed-in phones');

  devices
    .command('list')
    .description('list the phones that are signed in')
    .argument('[extension]', "only this extension's", asExtension)
    .addOption(domainOption())
    .action(async (extension: string | undefined, options: CompanyChoice) => {
      const all = await listDevices(tool.context(), (await chosenTenant(tool, options)).company.id);
      const wanted = all.filter((device) => !extension || device.extension === extension);
      report(tool, wanted, 'Phone');
    });

  devices
    .command('revoke')
    .description('lock phones out; each wipes itself, and Setup refuses the SIP password that it knew')
    .argument('<phone...>', 'an id from "devices list", or an extension for all its phones')
    .addOption(domainOption())
    .action((names: string[], options: CompanyChoice) => revoke(tool, names, options));
}
