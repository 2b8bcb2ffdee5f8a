import { access, constants, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Tenant } from '@/functions/src/companies/company.store';
import type { ServerContext } from '@/functions/src/core/context';
import { chunksOf } from '@/functions/src/core/documents';
import type { Extension } from '@/functions/src/extensions/extension.store';
import { passwordStateOf, withSipSecrets } from '@/functions/src/extensions/sip-secret.store';
import { issueSetupCodes } from '@/functions/src/provisioning/setup-token.store';

import { renderWelcome } from './render-welcome';
import type { Welcome, WelcomeStyle } from './welcome.types';

const OWNER_ONLY = { mode: 0o600 };

interface WelcomeJob extends WelcomeStyle {
  folder: string;
  onProgress?(done: number): void;
}

export interface WrittenWelcome {
  extension: string;
  email: string | null;
  /** Null when the message holds no code. */
  validUntil: number | null;
  html: string;
  eml: string;
}

async function writeWelcome(folder: string, welcome: Welcome): Promise<WrittenWelcome> {
  const { extension, email, issued } = welcome;
  const files = { html: path.join(folder, `${extension}.html`), eml: path.join(folder, `${extension}.eml`) };
  const { html, eml } = await renderWelcome(welcome);
  await Promise.all([writeFile(files.html, html, OWNER_ONLY), writeFile(files.eml, eml, OWNER_ONLY)]);
  return { extension, email, validUntil: issued?.validUntil ?? null, ...files };
}

/** Those whose SIP password is blocked get no message: nothing that it could say would work. */
export async function writeWelcomes(
  context: ServerContext,
  { company, phoneSystem }: Tenant,
  holders: Extension[],
  { folder, onProgress, ...style }: WelcomeJob,
): Promise<{ written: WrittenWelcome[]; blocked: string[] }> {
  // Before any code is issued, since issuing voids the last one.
  await mkdir(folder, { recursive: true });
  await access(folder, constants.W_OK);

  const shared = { ...style, companyName: company.name, domain: phoneSystem.domain };
  const written: WrittenWelcome[] = [];
  const blocked: string[] = [];
  for (const chunk of chunksOf(holders)) {
    const people = await withSipSecrets(context, company.id, chunk);
    const unlockable = people.flatMap(([{ extension }, secret]) => (secret.current ? extension : []));
    const codes = await issueSetupCodes(context, phoneSystem, unlockable);

    for (const [holder, secret] of people) {
      const issued = codes.get(holder.extension) ?? null;
      if (passwordStateOf(secret) === 'blocked') blocked.push(holder.extension);
      else written.push(await writeWelcome(folder, { ...shared, ...holder, issued }));
      onProgress?.(written.length + blocked.length);
    }
  }
  return { written, blocked };
}
