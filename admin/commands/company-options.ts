import { InvalidArgumentError, Option, type Command } from 'commander';
import * as z from 'zod/mini';

import { companySchema, type Company } from '@/contracts/company';
import { toE164 } from '@/contracts/dialling';
import { Failure } from '@/contracts/failures';
import { nameField } from '@/contracts/fields';
import { LIMITS } from '@/contracts/limits';
import type { CompanyChanges, PhoneSystemChanges } from '@/functions/src/companies/company.service';

import { tidyText } from '../extension-list/read-entry';
import type { Tool } from '../tool';
import { asExtension, asRegion, fitting, listOf, matching } from './arguments';

export const FEATURE_WORDS: Record<keyof Company['features'], string> = {
  dialplan: 'dialplan',
  guestDialOut: 'guest-dial-out',
  mobileFallback: 'mobile-fallback',
};

export interface CompanyOptions extends Pick<
  CompanyChanges,
  | 'name'
  | 'region'
  | 'mainNumber'
  | 'dialForm'
  | 'outsidePrefix'
  | 'emergencyNumbers'
  | 'allowedCountries'
  | 'plan'
> {
  wss?: string;
  stun?: string[];
  turn?: string[];
  turnSecretStdin?: boolean;
  voicemailCode?: string;
  echoCode?: string;
  rooms?: string[];
  dialIn?: string;
  features?: string[];
}

const ROOMS_IN_A_RANGE = 200;
const { shape } = companySchema;
const featureList = Object.values(FEATURE_WORDS).join(', ');

const asName = fitting(
  z.pipe(z.transform(tidyText), nameField),
  `Give 1 to ${LIMITS.nameLength} characters.`,
);
const asSocketUrl = fitting(
  z.url({ protocol: /^wss$/, normalize: true }).check(z.regex(/^[^#@]*$/)),
  'Give an address such as wss://pbx.example.com:8089/ws. Only TLS is allowed.',
);
const asStun = matching(
  /^stuns?:([\w.-]+|\[[\da-f:]+\])(:\d{1,5})?$/,
  'Give addresses such as stun:turn.example.com:3478.',
);
const asTurn = matching(
  /^turns?:([\w.-]+|\[[\da-f:]+\])(:\d{1,5})?(\?transport=(udp|tcp))?$/,
  'Give addresses such as turns:turn.example.com:443?transport=tcp.',
);
const asPrefix = fitting(shape.outsidePrefix, 'Give up to 3 digits.');
const asCode = fitting(shape.serviceCodes.shape.echo, 'Give up to 12 digits, stars and hashes.');
const asEmergencyNumber = fitting(shape.emergencyNumbers.def.element, 'Give numbers of 2 to 15 digits.');
const asFeature = fitting(z.enum(Object.values(FEATURE_WORDS)), `The features are ${featureList}.`);

function asRooms(typed: string): string[] {
  const [first = '', last = first, ...more] = typed.split('-').map(asExtension);
  const length = Number(last) - Number(first) + 1;
  if (more.length > 0 || length < 1 || length > ROOMS_IN_A_RANGE) {
    throw new InvalidArgumentError(`A range goes upward, over at most ${ROOMS_IN_A_RANGE} rooms.`);
  }
  return Array.from({ length }, (_, step) => String(Number(first) + step).padStart(first.length, '0'));
}

export function withCompanyOptions(command: Command, { isNew }: { isNew: boolean }): Command {
  const basic = (flags: string, description: string): Option =>
    new Option(flags, description).makeOptionMandatory(isNew);
  return command
    .addOption(basic('--name <name>', "the company's name").argParser(asName))
    .addOption(basic('--region <country>', 'whose dialling rules apply, such as US').argParser(asRegion))
    .addOption(basic('--main-number <number>', 'the caller ID of everyone who has none of their own'))
    .option('--wss <address>', "the phone system's WebSocket (at first wss://DOMAIN:8089/ws)", asSocketUrl)
    .addOption(
      new Option('--dial-form <form>', 'how outside numbers are sent (at first e164)').choices(
        shape.dialForm.options,
      ),
    )
    .option('--outside-prefix <digits>', 'what reaches an outside line, such as 9', asPrefix)
    .option('--stun <list>', 'STUN addresses', listOf(asStun))
    .option('--turn <list>', 'TURN addresses', listOf(asTurn))
    .option('--turn-secret-stdin', "read the TURN server's shared secret from standard input")
    .option('--voicemail-code <code>', 'dialled to hear voicemail (at first *97)', asCode)
    .option('--echo-code <code>', 'dialled for the echo test (at first *43)', asCode)
    .option('--emergency-numbers <list>', "beside the region's own", listOf(asEmergencyNumber))
    .option('--rooms <list>', 'conference rooms, such as 8001-8010', listOf(asRooms))
    .option('--dial-in <number>', 'the outside number for conference guests')
    .option('--allowed-countries <list>', 'where else guests and mobiles may be rung', listOf(asRegion))
    .option('--plan <name>', 'a label; no feature depends on it', asName)
    .option('--features <list>', `all that are to be on, of ${featureList}`, listOf(asFeature))
    .addHelpText('after', '\nA list has commas between its items and replaces the old one. "" empties it.');
}

function given<Fields extends object>(fields: Fields): Fields {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)) as Fields;
}

export function outsideNumber(typed: string, region: string): string {
  const number = toE164(typed, region);
  if (!number) throw new Failure('invalid_request', `"${typed}" is not a whole phone number in ${region}.`);
  return number;
}

export function companyChanges(
  options: CompanyOptions,
  before: Pick<Company, 'region' | 'serviceCodes'>,
): CompanyChanges {
  const { wss, stun, turn, turnSecretStdin, ...ofCompany } = options;
  const { mainNumber, voicemailCode, echoCode, rooms, dialIn, features, ...asGiven } = ofCompany;
  const region = options.region ?? before.region;
  return given({
    ...asGiven,
    mainNumber: mainNumber === undefined ? undefined : outsideNumber(mainNumber, region),
    serviceCodes: {
      voicemail: voicemailCode ?? before.serviceCodes.voicemail,
      echo: echoCode ?? before.serviceCodes.echo,
    },
    conferenceRooms: rooms,
    conferenceDialIn: dialIn === '' ? null : dialIn && outsideNumber(dialIn, region),
    features: features && {
      dialplan: features.includes(FEATURE_WORDS.dialplan),
      guestDialOut: features.includes(FEATURE_WORDS.guestDialOut),
      mobileFallback: features.includes(FEATURE_WORDS.mobileFallback),
    },
  });
}

export async function phoneSystemChanges(tool: Tool, options: CompanyOptions): Promise<PhoneSystemChanges> {
  return given({
    socketUrl: options.wss,
    stunUrls: options.stun,
    turnUrls: options.turn,
    turnSecret: options.turnSecretStdin ? await tool.readSecret() : undefined,
  });
}
