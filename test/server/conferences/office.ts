import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@/contracts/limits';
import { noticeSchema } from '@/contracts/notices';
import { paths } from '@/contracts/paths';
import { issueHookKey } from '@/functions/src/companies/company.store';
import { cancelConference, saveConference } from '@/functions/src/conferences/conference.service';
import { answerHook } from '@/functions/src/hook/answer-hook';

import { sampleCompany } from '../../support/sample-session';
import { context as realContext, newCompany } from '../support/server';

export const GUEST = '+14155550170';
export const invite = ({ uid }) => ({ colleagueId: uid });

/** A company on our dialplan, with a clock that the test moves. Times are minutes from its creation. */
export async function newOffice(changes = {}) {
  const seeded = await newCompany({ company: { features: sampleCompany.features, ...changes } });
  const { domain, company, people } = seeded;
  const key = await issueHookKey(realContext, domain);
  const origin = Date.now();
  const at = (minutes: number) => origin + minutes * MINUTE_MS;
  let now = origin;
  const context = { ...realContext, now: () => now };
  const identityOf = ({ uid }) => ({ uid, tenantId: company.id });

  return {
    ...seeded,
    key,
    context,
    at,
    identityOf,
    setClock: (minutes: number) => (now = at(minutes)),
    plan: (more = {}) => ({
      id: randomUUID(),
      title: 'Budget',
      startAt: at(5),
      durationMin: 30,
      participants: [invite(people[1])],
      pin: null,
      ...more,
    }),
    save: (plan, host = people[0]) => saveConference(context, identityOf(host), plan),
    cancel: (id: string, host = people[0]) => cancelConference(context, identityOf(host), id),
    ask: async (fields) =>
      (await answerHook(context, `Bearer ${key}`, { domain, call: randomUUID(), ...fields })).body,
    async noticesOf({ uid }) {
      const { docs } = await context.db.collection(paths.notices(uid)).orderBy('syncedAt').get();
      return docs.map((notice) => noticeSchema.parse(notice.data()));
    },
  };
}
