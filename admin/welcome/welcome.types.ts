import type { IssuedCode } from '@/functions/src/provisioning/setup-token.store';

export interface WelcomeStyle {
  language: 'en' | 'es';
  from?: string;
  /** The address of the company's web app. */
  webApp?: string;
}

export interface Welcome extends WelcomeStyle {
  companyName: string;
  domain: string;
  name: string;
  extension: string;
  email: string | null;
  /** Null for someone who sets up with their SIP password. */
  issued: IssuedCode | null;
}

/** What a message says, before it is laid out as a page or as plain text. */
export interface WelcomeContent {
  language: string;
  subject: string;
  companyName: string;
  greeting: string;
  intro: string;
  scan: { title: string; hint: string; picture: string } | null;
  open: { title: string; links: { label: string; address: string }[] } | null;
  manual: { title: string; facts: { label: string; value: string }[] };
  closing: string;
}
