import type { BrowserContext, Page } from '@playwright/test';

/** One WebChannel to Firestore, followed through the requests of its page. */
function followChannel({ origin, pathname, searchParams }: URL) {
  const database = searchParams.get('database');
  const targets = new Set<number>();
  let [session, posts, messages] = [null, 0, 0];

  const post = (more, body?) =>
    fetch(
      `${origin}${pathname}?${new URLSearchParams({ VER: 8, SID: session, RID: ++posts, AID: 0, ...more })}`,
      { method: 'POST', body },
    );

  return {
    note(query: URLSearchParams, form: URLSearchParams) {
      session ??= query.get('SID');
      if (!form.has('ofs')) return;
      posts = Number(query.get('RID'));
      messages = Number(form.get('ofs')) + Number(form.get('count'));
      for (const [name, json] of form) {
        if (!name.endsWith('___data__')) continue;
        const { addTarget, removeTarget } = JSON.parse(json);
        if (addTarget) targets.add(addTarget.targetId);
        targets.delete(removeTarget);
      }
    },

    async hangUp() {
      if (!session) return;
      const form = new URLSearchParams({ count: targets.size, ofs: messages });
      [...targets].forEach((removeTarget, at) =>
        form.set(
          `req${at}___data__`,
          JSON.stringify({ database, removeTarget }),
        ),
      );
      await post({}, form);
      await post({ TYPE: 'terminate' });
    },
  };
}

/**
 * The emulator keeps the listeners of a channel that has closed, and runs them all again on every
 * write, so a long suite slows to a crawl. This removes them when a page closes or dials again.
 */
export function hangUpAfterPages(context: BrowserContext) {
  context.on('page', (page: Page) => {
    let channel;
    const hangUp = () => void channel?.hangUp().catch(() => {});
    page.on('close', hangUp);
    page.on('request', request => {
      const url = new URL(request.url());
      const { pathname, searchParams: query } = url;
      if (!pathname.endsWith('/Listen/channel')) return;
      if (query.get('TYPE') === 'terminate') return;
      if (!query.has('SID')) {
        hangUp();
        channel = followChannel(url);
      }
      channel?.note(query, new URLSearchParams(request.postData() ?? ''));
    });
  });
}
