import { writeFileSync } from 'node:fs';

import * as library from 'google-libphonenumber';

// The library can test a number but cannot list them, so this reads its metadata: protocol buffers as
// arrays, indexed by field number (phonemetadata.proto).
const EMERGENCY_FIELD = 27;
const PATTERN_FIELD = 2;
type Metadata = Record<string, Record<typeof EMERGENCY_FIELD, Record<typeof PATTERN_FIELD, string>>>;
const { shortnumbermetadata } = library as unknown as {
  shortnumbermetadata: { countryToMetadata: Metadata };
};

const shortNumbers = [2, 3, 4, 5, 6]
  .flatMap((length) =>
    Array.from({ length: 10 ** length }, (_, value) => String(value).padStart(length, '0')),
  )
  .join('\n');

const rows = Object.entries(shortnumbermetadata.countryToMetadata).flatMap(([region, metadata]) => {
  const pattern = new RegExp(`^(?:${metadata[EMERGENCY_FIELD][PATTERN_FIELD]})$`, 'gm');
  const numbers = shortNumbers.match(pattern);
  return numbers ? [`  ${region}: '${numbers.join(' ')}',`] : [];
});

writeFileSync(
  'contracts/emergency-table.ts',
  `// Written by scripts/write-emergency-numbers.ts from the short-number metadata of Google's libphonenumber.
// Copyright The Libphonenumber Authors, under the Apache License 2.0.
export const EMERGENCY_TABLE: Record<string, string> = {
${rows.join('\n')}
};
`,
);
