import { cutTo } from '@/contracts/fields';
import { LIMITS } from '@/contracts/limits';
import type { Party } from '@/src/ports/call-engine.port';

import { isDiallable, type SipHeaders, toOneLine, unescapeAscii } from './headers';

export interface ReferTarget {
  number: string;
  /** The dialog to take over, in an attended transfer. */
  replaces: string | null;
}

const NAME = /^\s*(?:"((?:[^"\\]|\\.)*)"|([^"<]*)(?=<))/;
const USER = /^\s*<?(?:sips?:([^@;>]*)[^@>]*@|tel:([^;>,]*))/i;
/** What phone systems and carriers write where they have no name. */
const NO_NAME = /^(anonymous|asterisk|private|restricted|unavailable|unknown|withheld|)$/i;

/** RFC 3261 §20.10, and RFC 3966 for `tel:`, which JsSIP does not parse. */
function parseAddress(value: string): Party {
  const [head = '', quoted, bare] = NAME.exec(value) ?? [];
  const [, sipUser, telUser] = USER.exec(value.slice(head.length)) ?? [];
  const number = unescapeAscii(sipUser ?? telUser ?? '').replace(/[-.() ]/g, '');
  const name = cutTo(toOneLine(quoted?.replace(/\\(.)/g, '$1') ?? bare ?? ''), LIMITS.nameLength);
  return {
    number: isDiallable(number) ? number : null,
    name: NO_NAME.test(name) || name === number ? null : name,
  };
}

/** Who the phone system says is there (RFC 3325 §9.1), unless they asked for privacy (RFC 3323 §4.2). */
export function readAssertedParty(message: SipHeaders): Party | null {
  const asserted = message.getHeader('P-Asserted-Identity') ?? message.getHeader('Remote-Party-ID');
  if (asserted === undefined) return null;
  const withheld =
    /\b(id|user)\b/i.test(message.getHeader('Privacy') ?? '') || /;\s*privacy=(full|uri)/i.test(asserted);
  return withheld ? { number: null, name: null } : parseAddress(asserted);
}

export function readCaller(invite: SipHeaders): Party {
  const from = parseAddress(invite.getHeader('From') ?? '');
  const { number, name } = readAssertedParty(invite) ?? from;
  return { number, name: name ?? (number === from.number ? from.name : null) };
}

/** RFC 3515 §2.1. Only the number is taken, so the new call goes through our own phone system. */
export function readReferTarget(refer: SipHeaders): ReferTarget | null {
  const value = refer.getHeader('Refer-To') ?? '';
  const { number } = parseAddress(value);
  const replaces = /[?&]replaces=([^&>]+)/i.exec(value)?.[1];
  return number === null ? null : { number, replaces: replaces ? toOneLine(unescapeAscii(replaces)) : null };
}
