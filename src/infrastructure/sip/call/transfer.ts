import type { EndReason } from '@/contracts/calls';
import { MINUTE_MS, SECOND_MS } from '@/contracts/limits';

import { dialogName, type IncomingRequest, type IncomingResponse, sendInDialog } from '../jssip-internals';
import { addressOf, isDiallable, replacesHeaders, toOneLine } from '../wire/headers';
import { readReferTarget } from '../wire/parties';
import { isSuccess, reasonOfStatus, STATUS } from '../wire/statuses';
import type { CallCore } from './call.types';
import { shedTranscoder, untilRecovered } from './rescue';

/** The target may ring for a while before the outcome is known. */
const OUTCOME_WITHIN_MS = 2 * MINUTE_MS;
const DESERTION_SHOWS_WITHIN_MS = 12 * SECOND_MS;
const RESCUE_SHOWS_WITHIN_MS = 5 * SECOND_MS;

/** Trunks and many desk phones speak only G.711, and nothing tells us what the far end is. */
const mayBeTranscoded = ({ media }: CallCore): boolean => !media.speaksG711;

/** RFC 5589 §6: blind, to a number. §7: attended, to the far end of another call. */
export async function transfer(call: CallCore, target: string | CallCore | undefined): Promise<void> {
  if (!call.isAnswered || call.isTransferring) return;
  const joined = typeof target === 'object' && target !== call && target.isAnswered ? [call, target] : [];
  const transcoded = joined.filter(mayBeTranscoded);
  if (transcoded.length === 0) return sendRefer(call, target);

  call.isTransferring = true;
  // A far end on Opus now gets a new transcoder, which must see none of our sequence numbers.
  const handingOver = call.life.child();
  for (const each of transcoded) {
    each.setSending(false);
    handingOver.keep(() => each.setSending(true));
  }
  await Promise.all(transcoded.map((each) => shedTranscoder(each, call.life)));
  await Promise.all(joined.map((each) => untilRecovered(each, call.life)));
  call.isTransferring = false;
  await sendRefer(call, joined.some(({ life }) => life.ended) ? undefined : target);
  handingOver.end();
}

async function sendRefer(call: CallCore, target: string | CallCore | undefined): Promise<void> {
  const refuse = (reason: EndReason): void => call.tell({ type: 'transferFailed', reason });
  const address = target && referAddress(call, target);
  if (!target || !address) return refuse(typeof target === 'string' ? 'unknown_number' : 'unavailable');

  const involved = typeof target === 'string' ? [call] : [call, target];
  const mark = (isTransferring: boolean): void =>
    involved.forEach((each) => (each.isTransferring = isTransferring));
  const waiting = call.life.child();
  mark(true);
  const status = await new Promise<number>((resolve) => {
    waiting.keep(() => resolve(STATUS.none));
    waiting.after(OUTCOME_WITHIN_MS, () => resolve(STATUS.unavailable));
    call.leg.session?.refer(address, {
      eventHandlers: {
        accepted: () => resolve(STATUS.ok),
        failed: ({ status_line }: { status_line: { status_code: number } }) => {
          call.mayBeDeserted = true;
          call.life.after(DESERTION_SHOWS_WITHIN_MS, () => (call.mayBeDeserted = false));
          // Asterisk says 503 for a target that is not registered.
          resolve(status_line.status_code === 503 ? STATUS.unavailable : status_line.status_code);
        },
        requestFailed: ({ response }: { response: IncomingResponse | null }) => {
          const refusal = response?.status_code ?? STATUS.none;
          // A REFER that did arrive gets a 500 when it is repeated on a new socket. The rescue shows if it worked.
          if (refusal === STATUS.serverError && call.isRecovering) {
            waiting.after(RESCUE_SHOWS_WITHIN_MS, () => resolve(refusal));
            return;
          }
          // Here a 603 declines the transfer itself; nobody is busy.
          resolve(refusal === 603 ? STATUS.forbidden : refusal);
        },
      },
    });
  });
  waiting.end();

  // Asterisk reports success, and waits for our BYE.
  if (isSuccess(status)) return involved.forEach((each) => each.finish('transferred'));
  // Other servers hang up both calls instead. If the second stays, it was the caller who left.
  if (call.life.ended) return void involved[1]?.life.after(SECOND_MS, () => mark(false));
  mark(false);
  refuse(reasonOfStatus(status));
}

function referAddress(call: CallCore, target: string | CallCore): string | null {
  const { domain, extension } = call.line.registration;
  if (typeof target === 'string') return isDiallable(target) ? addressOf(target, domain) : null;
  const dialog = target !== call && target.isAnswered && target.leg.session && dialogName(target.leg.session);
  return dialog
    ? `${addressOf(target.peer.number ?? extension, domain)}?Replaces=${encodeURIComponent(dialog)}`
    : null;
}

/** The far end transfers us (RFC 3515 §2.4). We place, and pay for, the new call, so not every number will do. */
export async function followTransfer(
  call: CallCore,
  refer: IncomingRequest,
  reply: (status: number) => void,
): Promise<void> {
  const { session } = call.leg;
  const target = readReferTarget(refer);
  if (!session || !target || !call.line.registration.mayFollowTransfer(target.number)) {
    return reply(STATUS.forbidden);
  }

  const report = (status: number, phrase: string, state: string): void =>
    void sendInDialog(session, 'NOTIFY', {
      extraHeaders: [
        `Contact: ${session.contact}`,
        `Event: refer;id=${parseInt(refer.getHeader('CSeq'), 10)}`,
        `Subscription-State: ${state}`,
        'Content-Type: message/sipfrag;version=2.0',
      ],
      body: `SIP/2.0 ${status} ${phrase}\r\n`,
    });
  reply(STATUS.accepted);
  report(STATUS.trying, 'Trying', 'active;expires=120');

  const headers = target.replaces ? replacesHeaders(target.replaces) : [];
  // RFC 3892 §2.2.
  if (refer.hasHeader('Referred-By'))
    headers.push(`Referred-By: ${toOneLine(refer.getHeader('Referred-By'))}`);
  const status = await call.moveTo(call.life, {
    media: call.supply.take(),
    number: target.number,
    headers,
    beforeLeaving: (final) =>
      report(final || STATUS.unavailable, isSuccess(final) ? 'OK' : 'Failed', 'terminated;reason=noresource'),
  });
  if (isSuccess(status)) call.identify({ number: target.number, name: null });
}
