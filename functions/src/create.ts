import { onSchedule } from 'firebase-functions/scheduler';

import { createConferenceFunctions } from './conferences/conference.functions';
import { createConversationFunctions } from './conversations/conversation.functions';
import { createContext, type ServerParts } from './core/context';
import type { ServerFunctions } from './core/functions.types';
import { createHookFunctions } from './hook/hook.functions';
import { createPresenceFunctions } from './presence/presence.functions';
import { createProvisioningFunctions } from './provisioning/provisioning.functions';
import { sweep } from './sweep';

/** Every Cloud Function, over the parts that an entry point hands in. */
export function create(parts: ServerParts): ServerFunctions {
  const context = createContext(parts);
  return {
    ...createProvisioningFunctions(context),
    ...createPresenceFunctions(context),
    ...createConversationFunctions(context),
    ...createConferenceFunctions(context),
    ...createHookFunctions(context),
    // A sweep waits for up to a minute, which is the default timeout.
    sweep: onSchedule({ schedule: '* * * * *', timeoutSeconds: 180 }, () => sweep(context)),
  };
}
