// The format of the outbox, the mirror and the drafts on a device: a header line, then one record a line.
// Each line starts with its checksum, so damage is noticed and costs only the lines that it touched.
import * as z from 'zod/mini';

import { timeField } from './fields';
import { parseJson } from './json';

const FORMAT_VERSION = 1;

const headerSchema = z.object({ v: z.int(), count: z.optional(z.int()), from: z.optional(timeField) });

/** 32-bit FNV-1a over UTF-16 code units. Stored data depends on it, so it must never change. */
export function checksumOf(text: string): number {
  let sum = 0x811c9dc5;
  for (let at = 0; at < text.length; at += 1) sum = Math.imul(sum ^ text.charCodeAt(at), 0x01000193);
  return sum >>> 0;
}

export function writeLine(value: object): string {
  const json = JSON.stringify(value);
  return `${checksumOf(json).toString(36)} ${json}`;
}

function readLine<Value>(schema: z.ZodMiniType<Value>, line: string): Value | null {
  const gap = line.indexOf(' ');
  const json = line.slice(gap + 1);
  return line.slice(0, gap) === checksumOf(json).toString(36) ? parseJson(schema, json) : null;
}

/** `from` is for a part of a history: every record after that time is among the lines. */
export function joinLines(lines: string[], from?: number): string {
  return [writeLine({ v: FORMAT_VERSION, count: lines.length, from }), ...lines].join('\n');
}

export interface StoredLines<Value> {
  /** `unreadable` may be sound, as when a newer app wrote it, and so must not be thrown away. */
  condition: 'whole' | 'damaged' | 'unreadable' | 'missing';
  values: Value[];
  from?: number;
}

export function readLines<Value>(schema: z.ZodMiniType<Value>, text: string | null): StoredLines<Value> {
  if (text === null) return { condition: 'missing', values: [] };
  const [first = '', ...lines] = text.split('\n');
  const header = readLine(headerSchema, first);
  if (header && header.v !== FORMAT_VERSION) return { condition: 'unreadable', values: [] };

  const values = lines.map((line) => readLine(schema, line)).filter((value) => value !== null);
  return { condition: header?.count === values.length ? 'whole' : 'damaged', values, from: header?.from };
}

/** Lets a domain hand a schema on without knowing the library behind it. */
export type LineSchema<Value> = z.ZodMiniType<Value>;
