import { randomBytes, randomUUID } from 'node:crypto';

import type { ProvisionReply } from '@/contracts/provisioning';
import { devContext } from '@/dev/emulators/dev-context';
import type { SeededCompany } from '@/dev/seed/seed-company';
import { provision } from '@/functions/src/provisioning/provision.service';

export function provisionRequest(domain: string, extension: string, proof, more = {}) {
  const deviceSecret = randomBytes(32).toString('hex');
  return { domain, extension, proof, deviceSecret, platform: 'web' as const, licenseAcceptedAt: 1, ...more };
}

/** Binds a new device through the real module, with a phone system that accepts. Needs no PBX. */
export async function bindPhone({ domain, people }: SeededCompany, extension: string) {
  const { password } = people.find((person) => person.extension === extension);
  const request = provisionRequest(domain, extension, { password });
  const phoneSystem = { allows: () => true, checkLogin: async () => ({ outcome: 'accepted' as const }) };
  const reply: ProvisionReply = await provision({ ...devContext(), phoneSystem }, request, randomUUID());
  const { id: uid, tenantId } = reply.account;
  const identity = { uid, tenantId, extension, deviceId: reply.deviceId };
  return { ...reply, identity, deviceSecret: request.deviceSecret };
}
