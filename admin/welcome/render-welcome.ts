import MailComposer from 'nodemailer/lib/mail-composer';
import { toBuffer } from 'qrcode';

import { writeSetupCode } from '@/contracts/setup-code';

import { welcomeContent } from './welcome-content';
import { welcomePage } from './welcome-page';
import type { Welcome, WelcomeContent } from './welcome.types';

const PICTURE_ID = 'setup-code@longcord';
/** Grey, with one PNG filter: trying all five on each row of a colour picture takes most of the time. */
const PNG_OPTIONS = { colorType: 0, filterType: 2, deflateLevel: 6 };
/** With that header, mail programs open the file as a draft. Mail's lines end in CRLF (RFC 5322). */
const AS_DRAFT = { headers: { 'X-Unsent': '1' }, newline: 'windows' };

function plainText({ greeting, intro, open, manual, closing }: WelcomeContent): string {
  const links = open && [open.title, ...open.links.map(({ label, address }) => `${label}: ${address}`)];
  const facts = [manual.title, ...manual.facts.map(({ label, value }) => `${label}: ${value}`)];
  return [greeting, intro, links?.join('\n'), facts.join('\n'), closing].filter(Boolean).join('\n\n');
}

export async function renderWelcome(welcome: Welcome): Promise<{ html: string; eml: Buffer }> {
  const { issued, name, email, from } = welcome;
  const content = welcomeContent(welcome);
  const picture =
    issued && (await toBuffer(writeSetupCode(issued.code), { scale: 5, rendererOpts: PNG_OPTIONS }));
  const mail = new MailComposer({
    from,
    to: email ? { name, address: email } : undefined,
    subject: content.subject,
    ...AS_DRAFT,
    text: plainText(content),
    html: welcomePage(content, `cid:${PICTURE_ID}`),
    attachments: picture ? [{ filename: 'setup-code.png', content: picture, cid: PICTURE_ID }] : [],
  });
  return {
    html: welcomePage(content, `data:image/png;base64,${picture?.toString('base64')}`),
    eml: await mail.compile().build(),
  };
}
