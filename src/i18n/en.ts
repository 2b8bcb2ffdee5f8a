import { calls } from './en/calls';
import { chat } from './en/chat';
import { common } from './en/common';
import { conferences } from './en/conferences';
import { contacts } from './en/contacts';
import { notices } from './en/notices';
import { onboarding } from './en/onboarding';
import { settings } from './en/settings';
import { sync } from './en/sync';

export const en = { calls, chat, common, conferences, contacts, notices, onboarding, settings, sync };

export type Dictionary = typeof en;
