import type { FileViewer } from './ports';

/** A download reads its address a moment after the click. */
const RELEASE_AFTER_MS = 30_000;

export const fileViewer: FileViewer = {
  handsOverBy: 'download',
  async bring(_id, file) {
    const response = await fetch(file.uri);
    if (!response.ok) throw new Error(`The store answered ${response.status}`);
    // An object URL has the app's own origin, so its type must never be the sender's to choose.
    const uri = URL.createObjectURL(
      new Blob([await response.blob()], { type: file.mime }),
    );
    return {
      uri,
      release: () =>
        void setTimeout(() => URL.revokeObjectURL(uri), RELEASE_AFTER_MS),
    };
  },
  async handOver({ uri: href, name: download }) {
    Object.assign(document.createElement('a'), { href, download }).click();
  },
};
