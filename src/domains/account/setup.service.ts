import type { Callables } from '@/contracts/callables';
import { Failure } from '@/contracts/failures';
import type { ProvisionRequest } from '@/contracts/provisioning';
import type { SetupCode } from '@/contracts/setup-code';
import type { Session } from '@/contracts/stored-account';

import type { Thunk } from '../shared/store.types';
import { SECRET_KEYS, SESSION_KEY } from './account-keys';
import { sessionSettled } from './account.slice';
import { selectPreferences } from './preferences.slice';
import { forgetStoredAccounts, signOut } from './sign-out.service';

type Credentials = Pick<ProvisionRequest, 'domain' | 'extension' | 'proof'>;

/** Binds this phone to an extension, or renews the login of the bound one. Rejects with a `Failure`. */
export const setUpExtension =
  (credentials: Credentials): Thunk<Promise<void>> =>
  async (dispatch, getState, ports) => {
    const { secrets, storage, device } = ports;
    const { licenseAcceptedAt } = selectPreferences(getState());
    if (licenseAcceptedAt === null) throw new Failure('denied');

    // Stored before the call, so that after a lost reply the server knows this phone again.
    const deviceSecret = (await secrets.get(SECRET_KEYS.device)) ?? device.newSecret();
    await secrets.set(SECRET_KEYS.device, deviceSecret);

    const backend = await ports.backend();
    const request = { ...credentials, deviceSecret, platform: device.platform, licenseAcceptedAt };
    const { customToken, sipLogin, ...bound } = await backend.call('provision', request);

    const previous = getState().account.session;
    if (previous && (previous.account.id !== bound.account.id || !getState().account.settled)) {
      // The extension has a new holder, who must not inherit what is on this phone.
      await dispatch(signOut());
      throw new Failure('signed_out');
    }

    const session: Session = { v: 1, permissionsSeen: false, paused: false, ...previous, ...bound };
    await dispatch(forgetStoredAccounts(bound.account.id));
    await secrets.set(SECRET_KEYS.sipLogin, JSON.stringify(sipLogin));
    await backend.session.signIn(customToken);
    await storage.set(SESSION_KEY, JSON.stringify(session));
    dispatch(sessionSettled(session));
  };

export const previewSetup =
  (code: SetupCode): Thunk<Promise<Callables['previewSetup']['reply']>> =>
  async (_dispatch, _getState, ports) =>
    (await ports.backend()).call('previewSetup', code);
