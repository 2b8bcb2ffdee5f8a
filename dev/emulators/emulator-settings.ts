/** A project whose id begins with `demo-` has no counterpart in the cloud. */
export const EMULATORS = {
  projectId: 'demo-longcord',
  host: '127.0.0.1',
  region: 'us-central1',
  ports: { auth: 9099, firestore: 8080, functions: 5001 },
} as const;
