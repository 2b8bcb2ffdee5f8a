import * as z from 'zod/mini';

import type { Account } from '@/contracts/account';
import type { Callables } from '@/contracts/callables';
import { Failure } from '@/contracts/failures';
import { paths } from '@/contracts/paths';
import { deviceSecretField, provisionRequestSchema } from '@/contracts/provisioning';
import { setupCodeSchema } from '@/contracts/setup-code';

import { readPhoneSystem } from '../companies/company.store';
import { lineSettingsOf } from '../companies/line-settings';
import { callerAddress, openCallable, signedInCallable, type Callable } from '../core/callable';
import type { ServerContext } from '../core/context';
import { readDocument } from '../core/documents';
import { sha256 } from '../core/hashing';
import { releaseDevice } from '../devices/device.service';
import { previewSetup, provision } from './provision.service';

type ProvisioningFunctions = {
  [Name in 'provision' | 'previewSetup' | 'releaseDevice' | 'lineSettings']: Callable<
    Callables[Name]['reply']
  >;
};

export function createProvisioningFunctions(context: ServerContext): ProvisioningFunctions {
  return {
    provision: openCallable(provisionRequestSchema, (request, call) =>
      provision(context, request, callerAddress(call)),
    ),

    previewSetup: openCallable(setupCodeSchema, (code) => previewSetup(context, code)),

    releaseDevice: openCallable(z.object({ deviceSecret: deviceSecretField }), async ({ deviceSecret }) => {
      await releaseDevice(context, sha256(deviceSecret));
      return null;
    }),

    lineSettings: signedInCallable(context, z.null(), async (_request, { uid }) => {
      const account = await readDocument<Account>(context, paths.account(uid));
      const system = account && (await readPhoneSystem(context, account.domain));
      if (!system) throw new Failure('not_found');
      return lineSettingsOf(context, system, uid);
    }),
  };
}
