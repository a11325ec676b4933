// The bundlers resolve these two from the settings file: see scripts/deployment.js.

declare module '@deployment/settings' {
  import type { Settings } from '@config/settings';

  const settings: Settings;
  export default settings;
}

declare module '@deployment/media-store' {
  import type { MediaStore } from '@services/media/MediaStore';

  const store: MediaStore | null;
  export default store;
}
