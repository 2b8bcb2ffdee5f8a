import * as z from 'zod';

import type { AppConfig } from '../src/config/app-config.types';

const setting = (form: RegExp, meaning: string): z.ZodString => z.string(meaning).regex(form, meaning);

const environmentSchema = z.object({
  LONGCORD_FIREBASE_PROJECT_ID: setting(/^[a-z][a-z\d-]{4,28}[a-z\d]$/, 'the id of your Firebase project'),
  LONGCORD_FIREBASE_API_KEY: setting(/^[\w-]+$/, "that project's web API key"),
  LONGCORD_FUNCTIONS_REGION: setting(/^[a-z]+-[a-z]+\d+$/, 'a region, such as europe-west1').default(
    'us-central1',
  ),
  LONGCORD_APP_ID: setting(
    /^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i,
    'an id such as com.example.phone',
  ).optional(),
});

/** Throws one error that names every setting to mend. */
export function readReleaseSettings(environment: unknown): { config: AppConfig; appId?: string } {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) {
    const faults = error.issues.map(({ path, message }) => `  Set ${path.join()} to ${message}.`);
    throw new Error(['A release build takes its settings from the environment.', ...faults].join('\n'));
  }
  const options = { projectId: data.LONGCORD_FIREBASE_PROJECT_ID, apiKey: data.LONGCORD_FIREBASE_API_KEY };
  return {
    config: { firebase: { options, functionsRegion: data.LONGCORD_FUNCTIONS_REGION } },
    appId: data.LONGCORD_APP_ID,
  };
}
