import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export interface AsteriskExtension {
  extension: string;
  username: string;
  password: string;
  name: string;
  callerIdNumber: string;
}

/** A line that names lists is written once for each of their items. */
type Values = Record<string, string | string[]>;

export interface AsteriskSettings {
  values: Values;
  extensions: readonly AsteriskExtension[];
}

const TEMPLATES = path.join(__dirname, '../asterisk');
const REPEATED_TEMPLATE = 'pjsip-longcord-extensions.conf';
/** Asterisk challenges unknown extensions in this realm, so any other would reveal which ones exist. */
const REALM = 'asterisk';

const USUAL_VALUES = {
  httpPort: '8088',
  certificateFile: '/etc/asterisk/keys/fullchain.pem',
  keyFile: '/etc/asterisk/keys/privkey.pem',
};

/** What would end the line, leave its quotes, or run as a dialplan expression. */
const UNSAFE = /[\p{Cc}\\"]|\$(?=[{[])/gu;

const CALLER_NAME_BYTES = 79;

const PLACEHOLDER = /\{\{(\w+)\}\}/g;

function asConfigText(name: string, value: string | undefined): string {
  if (value === undefined) throw new Error(`The Asterisk files need a value for ${name}.`);
  if (value.match(UNSAFE)) throw new Error(`The ${name} has a character that Asterisk's files cannot hold.`);
  return value.replaceAll(';', '\\;');
}

function fillLine(line: string, values: Values): string[] {
  const named = [...line.matchAll(PLACEHOLDER)].map(([, name = '']) => values[name]);
  const copies = named.find((value) => Array.isArray(value))?.length ?? 1;
  return Array.from({ length: copies }, (_, index) =>
    line.replace(PLACEHOLDER, (_, name: string) => {
      const value = values[name];
      return asConfigText(name, Array.isArray(value) ? value[index] : value);
    }),
  );
}

function fill(template: string, values: Values): string {
  return template
    .split('\n')
    .flatMap((line) => fillLine(line, values))
    .join('\n');
}

/**
 * Asterisk would cut a long name itself, even inside a character. A phone that is sent broken UTF-8 closes
 * its WebSocket (RFC 6455 §8.1), and so never rings.
 */
function asCallerName(name: string): string {
  const { read } = new TextEncoder().encodeInto(name, new Uint8Array(CALLER_NAME_BYTES));
  return name.slice(0, read).replaceAll('"', "'").replace(UNSAFE, ' ');
}

function valuesOf({ password, name, ...rest }: AsteriskExtension): Values {
  return {
    ...rest,
    name: asCallerName(name),
    // RFC 2617 §3.2.2.2. The password itself stays out of the files, whatever its characters.
    digest: createHash('md5').update(`${rest.username}:${REALM}:${password}`).digest('hex'),
  };
}

/** Every template of asterisk/, filled in, by file name. */
export function renderAsteriskFiles({ values, extensions }: AsteriskSettings): Record<string, string> {
  const render = (file: string): string => {
    const template = readFileSync(path.join(TEMPLATES, file), 'utf8');
    return file === REPEATED_TEMPLATE
      ? extensions.map((extension) => fill(template, valuesOf(extension))).join('\n')
      : fill(template, { ...USUAL_VALUES, ...values, realm: REALM });
  };
  const files = readdirSync(TEMPLATES).filter((file) => file.endsWith('.conf'));
  return Object.fromEntries(files.map((file) => [file, render(file)]));
}
