import path from 'node:path';

import { Option, type Command } from 'commander';
import * as z from 'zod/mini';

import { listExtensions, requireExtensions } from '@/functions/src/extensions/extension.store';

import type { Tool } from '../tool';
import { WELCOME_WORDS } from '../welcome/welcome-words';
import type { WelcomeStyle } from '../welcome/welcome.types';
import { writeWelcomes, type WrittenWelcome } from '../welcome/write-welcomes';
import { newPasswordAdvice } from './advice';
import {
  asExtension,
  chosenTenant,
  domainOption,
  fitting,
  listOf,
  matching,
  type CompanyChoice,
} from './arguments';

type WelcomeOptions = CompanyChoice & WelcomeStyle & { all?: boolean; out?: string };

const asWebAddress = fitting(
  z.url({ protocol: /^https$/, normalize: true }).check(z.regex(/^[^#]*$/)),
  'Give an https:// address with no # in it.',
);

const asSender = matching(/^[^@]+@[^@]+$/, 'Give one e-mail address, such as "IT <it@example.com>".');

function warnOfGaps(tool: Tool, written: WrittenWelcome[]): void {
  const warnOf = (lacks: (one: WrittenWelcome) => boolean, text: string): void => {
    const extensions = written.filter(lacks).map(({ extension }) => extension);
    if (extensions.length > 0) tool.warn(`${text}: ${extensions.join(', ')}.`);
  };
  warnOf((one) => !one.validUntil, 'With no stored SIP password, these get no code and are told to type it');
  warnOf((one) => !one.email, 'These have no e-mail address, so their messages have no recipient');
}

export function registerWelcomeCommand(program: Command, tool: Tool): void {
  program
    .command('welcome')
    .description('write welcome messages to send (.eml) and to print (.html); older codes become void')
    .argument('[extension...]', 'whose messages to write', listOf(asExtension))
    .option('--all', "write everyone's")
    .option('--out <folder>', 'where to write them (default: welcome/DOMAIN)')
    .option('--from <address>', 'the sender; without it your mail program fills one in', asSender)
    .option('--web-app <address>', 'where the web app is hosted, for a link that opens it', asWebAddress)
    .addOption(
      new Option('--language <code>', 'of the messages').choices(Object.keys(WELCOME_WORDS)).default('en'),
    )
    .addOption(domainOption())
    .action(async (extensions: string[], options: WelcomeOptions, command: Command) => {
      if (!!options.all === extensions.length > 0)
        command.error('error: name some extensions, or give --all');
      const context = tool.context();
      const tenant = await chosenTenant(tool, options);
      const { id } = tenant.company;
      const holders = await (options.all
        ? listExtensions(context, id)
        : requireExtensions(context, id, extensions));

      const folder = path.resolve(options.out ?? path.join('welcome', tenant.phoneSystem.domain));
      const onProgress = (done: number): void => tool.progress(done, holders.length);
      const { written, blocked } = await writeWelcomes(context, tenant, holders, {
        ...options,
        folder,
        onProgress,
      });

      warnOfGaps(tool, written);
      for (const extension of blocked) {
        tool.warn(`No message for ${extension}. ${newPasswordAdvice(extension)}`);
        tool.fail();
      }
      const care = 'Whoever has one can take its extension, so delete them once they are sent.';
      tool.report(written, `Welcome messages written to ${folder}: ${written.length}.\n${care}`);
    });
}
