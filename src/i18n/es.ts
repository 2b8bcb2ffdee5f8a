import type { Dictionary } from './en';
import { calls } from './es/calls';
import { chat } from './es/chat';
import { common } from './es/common';
import { conferences } from './es/conferences';
import { contacts } from './es/contacts';
import { notices } from './es/notices';
import { onboarding } from './es/onboarding';
import { settings } from './es/settings';
import { sync } from './es/sync';

export const es: Dictionary = {
  calls,
  chat,
  common,
  conferences,
  contacts,
  notices,
  onboarding,
  settings,
  sync,
};
