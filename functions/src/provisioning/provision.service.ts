import type { Account } from '@/contracts/account';
import type { Callables } from '@/contracts/callables';
import { Failure } from '@/contracts/failures';
import { paths } from '@/contracts/paths';
import type { ProvisionReply, ProvisionRequest } from '@/contracts/provisioning';
import type { SetupCode } from '@/contracts/setup-code';

import { readCompany, readPhoneSystem } from '../companies/company.store';
import { lineSettingsOf } from '../companies/line-settings';
import type { ServerContext } from '../core/context';
import { readDocument, synced } from '../core/documents';
import { sha256 } from '../core/hashing';
import { bindDevice } from '../devices/device.store';
import { withPassword } from '../extensions/sip-secret.store';
import { readClaim } from './claim.service';
import { prove, type Proven } from './proof.service';
import { setupTokenPath } from './setup-token.store';

/** Judges the claim again: another phone or the administrator may have acted while the phone system was asked. */
function bind(context: ServerContext, request: ProvisionRequest, proven: Proven): Promise<Account> {
  const { db } = context;
  const { system, holder } = proven.claim;
  const { uid, extension } = holder;
  const { platform, licenseAcceptedAt } = request;
  const id = sha256(request.deviceSecret);

  return db.runTransaction(async (transaction) => {
    const claim = await readClaim(context, system, request, transaction);
    const account = await readDocument<Account>(context, paths.account(uid), transaction);
    if (!account || claim?.holder.uid !== uid) throw new Failure('wrong_credentials');
    const secret = withPassword(context, claim.secretPath, claim.secret, proven.password);
    if (!secret) throw new Failure('secret_outdated');

    const now = context.now();
    const secretFingerprint = secret.current.fingerprint;
    const disclosed = [...new Set([...secret.disclosed, secretFingerprint])];
    transaction.set(db.doc(claim.secretPath), { ...secret, disclosed });
    if (claim.token && !claim.token.use) {
      transaction.update(db.doc(setupTokenPath(claim.token.hash)), { use: { deviceId: id, at: now } });
    }

    const { tenantId } = system;
    const device = { id, uid, tenantId, extension, platform, createdAt: now, secretFingerprint };
    bindDevice(context, transaction, device, claim.device);
    const times = { licenseAcceptedAt, provisionedAt: now };
    transaction.update(db.doc(paths.account(uid)), synced(times));
    return { ...account, ...times };
  });
}

export async function provision(
  context: ServerContext,
  request: ProvisionRequest,
  callerAddress: string,
): Promise<ProvisionReply> {
  const proven = await prove(context, request, callerAddress);
  const { system, holder } = proven.claim;
  const { tenantId } = system;
  const deviceId = sha256(request.deviceSecret);

  // Whatever can fail comes first, so that a fault of the server spends no token.
  const line = lineSettingsOf(context, system, holder.uid);
  const [company, customToken] = await Promise.all([
    readCompany(context, tenantId),
    context.auth.createCustomToken(holder.uid, { tenantId, extension: holder.extension, deviceId }),
  ]);
  const account = await bind(context, request, proven);
  const sipLogin = { username: holder.sipUsername, password: proven.password };
  return { customToken, deviceId, account, company, sipLogin, line };
}

export async function previewSetup(
  context: ServerContext,
  { domain, ext, token }: SetupCode,
): Promise<Callables['previewSetup']['reply']> {
  const system = await readPhoneSystem(context, domain);
  const claim =
    system && (await readClaim(context, system, { extension: ext, proof: { token }, deviceSecret: '' }));
  if (!claim?.token) throw new Failure('wrong_credentials');
  const company = await readCompany(context, claim.system.tenantId);
  return { companyName: company.name, displayName: claim.holder.name };
}
