import path from 'node:path';

import { logins } from '@/dev/logins.json';
import { en } from '@/src/i18n/en';
import { es } from '@/src/i18n/es';

import { saveSideBySide } from '../support/app/looks';
import { calls, troubledCalls } from './call-stops';
import { test } from './fixtures';
import { firstRun, lineTrouble, settings, signIn } from './shell-stops';
import { chat, conferences, contacts, emptyTabs, keypadAndHistory } from './tab-stops';

const features = { dialplan: true, guestDialOut: false, mobileFallback: true };

const EDITIONS = {
  English: {
    locale: 'en-US',
    words: en,
    seed: { company: { features } },
    looks: {
      phone: [
        [390, 844, 'light'],
        [390, 844, 'dark'],
      ],
      wide: [[1200, 844, 'light']],
    },
  },
  'Spanish, with long names, a small phone and large text': {
    locale: 'es-ES',
    words: es,
    seed: {
      company: { features, name: 'Harborview Partners Gestión Inmobiliaria Internacional' },
      logins: logins.map((login) => ({ ...login, name: `${login.name}-Villavicencio de la Concepción` })),
    },
    looks: {
      phone: [
        [320, 568, 'dark'],
        [390, 844, 'light', 2],
      ],
      wide: [[768, 844, 'dark']],
    },
  },
};

const STRIP = {
  file: path.join(__dirname, '../../documents/screens.png'),
  screens: ['keypad', 'call-active', 'history', 'colleagues', 'conversation', 'conferences'],
  css: 'main { gap: 28px } img { border: 8px solid #0B0F1C; border-radius: 28px; outline: 2px solid #8792A5; margin: 2px }',
};

for (const [name, edition] of Object.entries(EDITIONS)) {
  test.describe(name, () => {
    test.use({ edition, seed: edition.seed });

    test('a working day', async ({ tourist }) => {
      for (const part of [signIn, keypadAndHistory, contacts, chat, conferences, calls]) {
        await test.step(part.name, () => part(tourist));
      }
      if (edition !== EDITIONS.English) return;
      const lightAndDarkInTurn = STRIP.screens.map((screen, at) => tourist.pictures[screen][at % 2]);
      await saveSideBySide(tourist.page, lightAndDarkInTurn, STRIP.file, STRIP.css);
    });

    test('a newcomer’s day, on which everything goes wrong', async ({ tourist }) => {
      for (const part of [firstRun, emptyTabs, settings, troubledCalls, lineTrouble]) {
        await test.step(part.name, () => part(tourist));
      }
    });
  });
}
