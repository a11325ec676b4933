/** Where the app's backend is. The build reads these from a settings file. */
export interface Settings {
  firebase: {
    apiKey: string;
    projectId: string;
    appId: string;
    authDomain: string;
  };
  region: string;
  /** Set to run against the Firebase emulators. */
  emulators?: {
    host: string;
    auth: number;
    firestore: number;
    functions: number;
  };
}

export const LINK_SCHEME = 'wrenchwell://';

export const CALL_TIMEOUT_MS = 15_000;
