import { writeFileSync } from 'node:fs';

import { getCountries } from 'libphonenumber-js/min';

// Hermes has no Intl.DisplayNames, so the names (Unicode CLDR's) are taken from Node's.
for (const language of ['en', 'es']) {
  const names = new Intl.DisplayNames(language, { type: 'region' });
  const table = Object.fromEntries(getCountries().map((country) => [country, names.of(country)]));
  writeFileSync(`src/i18n/${language}/countries.json`, `${JSON.stringify(table, null, 2)}\n`);
}
