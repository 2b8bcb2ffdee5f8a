import type { HttpsFunction } from 'firebase-functions/https';
import * as z from 'zod/mini';

import { conferencePlanSchema } from '@/contracts/conferences';
import { Failure } from '@/contracts/failures';
import { idField } from '@/contracts/fields';
import { DAY_MS } from '@/contracts/limits';

import { signedInCallable } from '../core/callable';
import type { ServerContext } from '../core/context';
import { spendQuotas } from '../core/rate-limit';
import { cancelConference, saveConference } from './conference.service';

/** Each save can notify a hundred people. */
const SAVES_A_DAY = 200;

export function createConferenceFunctions(
  context: ServerContext,
): Record<'saveConference' | 'cancelConference', HttpsFunction> {
  return {
    saveConference: signedInCallable(context, conferencePlanSchema, async (plan, host) => {
      const quota = { key: `conference-saves:${host.uid}`, limit: SAVES_A_DAY, windowMs: DAY_MS };
      if (!(await spendQuotas(context, [quota]))) throw new Failure('limit_reached');
      return saveConference(context, host, plan);
    }),
    cancelConference: signedInCallable(context, z.object({ id: idField }), ({ id }, host) =>
      cancelConference(context, host, id),
    ),
  };
}
