import type { Conference, ConferencePlan } from './conferences';
import type { LineSettings } from './line';
import type { ProvisionReply, ProvisionRequest } from './provisioning';
import type { SetupCode } from './setup-code';

/** The Cloud Functions that the app calls, by name. */
export interface Callables {
  provision: { request: ProvisionRequest; reply: ProvisionReply };
  /** Says whose code this is without spending it, so the app can ask before it follows a setup link. */
  previewSetup: { request: SetupCode; reply: { companyName: string; displayName: string } };
  /** Needs no sign-in: the secret proves the device, so a sign-out made offline can be finished later. */
  releaseDevice: { request: { deviceSecret: string }; reply: null };
  lineSettings: { request: null; reply: LineSettings };
  /** E.164, or null to stop ringing the mobile. */
  setMobileNumber: { request: { number: string | null }; reply: null };
  saveConference: { request: ConferencePlan; reply: Conference };
  cancelConference: { request: { id: string }; reply: Conference };
}
