import settings from '@deployment/settings';
import { httpStore } from './httpStore';

const { mediaServer } = settings as typeof settings & { mediaServer: string };

/** Talks to the small server that `npm run dev` starts, so one device's photo opens on another. */
export default httpStore(mediaServer);
