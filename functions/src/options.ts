import { setGlobalOptions } from 'firebase-functions/v2/options';

/** Filled in from the settings when the functions are bundled. */
declare const FUNCTIONS_REGION: string;

setGlobalOptions({ region: FUNCTIONS_REGION, memory: '512MiB' });
