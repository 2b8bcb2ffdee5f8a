import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { chromium, type LaunchOptions } from '@playwright/test';

import { testCertificate } from '../certificate';
import { temporaryFolder, writeFiles } from '../processes';
import { toneWav } from '../tones';
import { filmOf } from './camera';
import { startNetwork } from './network';

export function findChromium() {
  const onPath = spawnSync('which', ['chromium', 'chromium-browser', 'google-chrome'], { encoding: 'utf8' });
  const found = process.env.CHROMIUM_PATH || onPath.stdout.split('\n')[0];
  if (!found) throw new Error('The browser tests need Chromium: put it on PATH, or set CHROMIUM_PATH.');
  return found;
}

/** A Chromium whose microphone gives one tone. Microphone and camera belong to the process, so each phone needs its own. */
export async function launchHandset(tone: number, { args = [], ...options }: LaunchOptions = {}) {
  const folder = temporaryFolder('handset');
  writeFiles(folder, { 'tone.wav': toneWav(tone, 48_000, 1), 'camera.y4m': filmOf() });
  const filmFile = path.join(folder, 'camera.y4m');
  const executablePath = findChromium();
  const network = await startNetwork();
  const browser = await chromium.launch({
    executablePath,
    proxy: network.proxy,
    ...options,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--disable-gpu',
      '--autoplay-policy=no-user-gesture-required',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-audio-capture=${path.join(folder, 'tone.wav')}`,
      `--use-file-for-fake-video-capture=${filmFile}`,
      `--ignore-certificate-errors-spki-list=${testCertificate().spki}`,
      ...args,
    ],
  });

  return {
    tone,
    browser,
    network,
    filmFile,
    async stop() {
      await browser.close();
      network.stop();
    },
  };
}
