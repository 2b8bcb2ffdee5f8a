// Draws the icons from the logo and the theme. Run it with `npx tsx scripts/make-icons.ts`; it needs Chromium.
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { LOGO_SHAPE } from '@/components/ui/logo/logo.shape';
import { THEMES } from '@/constants/theme';

interface Icon {
  file: string;
  pixels: number;
  ground: 'square' | 'rounded' | 'none';
  /** The mark's size beside its size in the logo. */
  zoom: number;
}

const ICONS: Icon[] = [
  // iOS rounds the corners itself.
  { file: 'assets/icons/icon.png', pixels: 1024, ground: 'square', zoom: 0.88 },
  // Android's launchers show only the middle two thirds, in a shape of their own.
  { file: 'assets/icons/adaptive-icon.png', pixels: 432, ground: 'none', zoom: 0.56 },
  { file: 'assets/icons/notification-icon.png', pixels: 96, ground: 'none', zoom: 1.3 },
  { file: 'assets/icons/favicon.png', pixels: 48, ground: 'rounded', zoom: 1.1 },
  // The splash screen's picture too.
  { file: 'public/logo.png', pixels: 512, ground: 'rounded', zoom: 1 },
];

function draw({ pixels, ground, zoom }: Icon): string {
  const { box, cord, cordWidth, ends, endRadius } = LOGO_SHAPE;
  const { fill, text } = THEMES.light.colors;
  return `<svg width="${pixels}" height="${pixels}" viewBox="0 0 ${box} ${box}" style="display: block">
    <rect width="${box}" height="${box}" rx="${ground === 'rounded' ? box / 4 : 0}"
      fill="${ground === 'none' ? 'none' : fill.brand}" />
    <g transform="scale(${zoom})" transform-origin="center" fill="${text.onFill}">
      <path d="${cord}" fill="none" stroke="${text.onFill}" stroke-width="${cordWidth}" stroke-linecap="round" />
      ${ends.map(({ x, y }) => `<circle cx="${x}" cy="${y}" r="${endRadius}" />`).join('')}
    </g>
  </svg>`;
}

async function makeIcons(): Promise<void> {
  const executablePath = execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  const browser = await chromium.launch({ executablePath });
  const page = await browser.newPage();
  for (const icon of ICONS) {
    await page.setContent(draw(icon));
    await page.locator('svg').screenshot({ path: join(__dirname, '..', icon.file), omitBackground: true });
  }
  await browser.close();
}

void makeIcons();
