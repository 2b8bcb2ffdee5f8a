import { historyTimeOf, isHistory, type Collection } from '@/contracts/mirrored';
import { joinLines, writeLine } from '@/contracts/stored-lines';

import type { Part } from './mirror.rules';

const LONGEST_HEADER = 80;

function wholeText(part: Part, room: number): string | null {
  const text = joinLines(Object.values(part.records).map(writeLine));
  return text.length > room ? null : text;
}

function newestText(part: Part, room: number): string | null {
  const records = Object.values(part.records).sort((one, other) => historyTimeOf(other) - historyTimeOf(one));
  const lines: string[] = [];
  let size = LONGEST_HEADER;
  for (const record of records) {
    const line = writeLine(record);
    size += line.length + 1;
    if (size > room) break;
    lines.push(line);
  }
  const firstLeftOut = records[lines.length];
  if (size > room && lines.length === 0) return null;
  return joinLines(lines, Math.max(part.from, firstLeftOut ? historyTimeOf(firstLeftOut) : 0));
}

/** A part as it is stored, in at most `room` characters, or null. Only history can be cut short to fit. */
export function storedTextOf(collection: Collection, part: Part, room: number): string | null {
  return isHistory(collection) ? newestText(part, room) : wholeText(part, room);
}
