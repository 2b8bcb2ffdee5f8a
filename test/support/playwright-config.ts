import path from 'node:path';

import { defineConfig } from '@playwright/test';

/** Time limits only end a test that hangs, so they leave room for a busy machine. */
export const configFor = (suite: string) =>
  defineConfig({
    outputDir: path.join(__dirname, '../../test-results', suite),
    globalSetup: path.join(__dirname, 'global-setup.ts'),
    workers: 2,
    forbidOnly: true,
    reporter: 'list',
    timeout: 180_000,
    expect: { timeout: 25_000 },
    use: { actionTimeout: 25_000 },
  });
