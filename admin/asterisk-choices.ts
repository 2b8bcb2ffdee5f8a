import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** What the project does not store, by the file and the setting that hold it. */
const PLACES = {
  trunk: ['extensions-longcord.conf', 'LONGCORD_TRUNK'],
  hookUrl: ['extensions-longcord.conf', 'LONGCORD_HOOK_URL'],
  hookKey: ['extensions-longcord.conf', 'LONGCORD_HOOK_KEY'],
  certificateFile: ['http.conf', 'tlscertfile'],
  keyFile: ['http.conf', 'tlsprivatekey'],
} as const;

export type AsteriskChoices = Partial<Record<keyof typeof PLACES, string>>;

/** What an earlier run wrote into a folder, so that writing it again changes nothing unasked. */
export function readEarlierChoices(folder: string): AsteriskChoices {
  const found = Object.entries(PLACES).flatMap(([choice, [name, setting]]) => {
    const file = path.join(folder, name);
    const text = existsSync(file) ? readFileSync(file, 'utf8') : '';
    const value = new RegExp(`^${setting} ?= ?(.+)`, 'm').exec(text)?.[1];
    return value ? [[choice, value.replaceAll('\\;', ';')]] : [];
  });
  return Object.fromEntries(found);
}
