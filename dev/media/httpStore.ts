import type { MediaStore } from '@services/media/MediaStore';

/** A store over plain PUT, GET and DELETE. A phone's `fetch` reads its files as a browser's does. */
export function httpStore(server: string): MediaStore {
  const addressOf = (key: string) => `${server}/${key}`;

  async function ask(key: string, request: RequestInit) {
    const { ok, status } = await fetch(addressOf(key), request);
    if (!ok) throw new Error(`${request.method} ${key}: ${status}`);
  }

  return {
    async put({ uri, mime }, key) {
      const body = await (await fetch(uri)).blob();
      await ask(key, {
        method: 'PUT',
        headers: { 'content-type': mime },
        body,
      });
    },
    getUrl: async key => addressOf(key),
    remove: key => ask(key, { method: 'DELETE' }),
  };
}
