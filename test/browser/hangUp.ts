import type { BrowserContext, Page } from '@playwright/test';

/**
 * The emulator keeps a closed page's listeners, and runs them all again on every write, so a long
 * suite slows to a crawl. This ends each page's Firestore channels when it closes or reloads.
 */
export function hangUpAfterPages(context: BrowserContext) {
  context.on('page', (page: Page) => {
    const channels = new Set<string>();
    function hangUp() {
      for (const channel of channels)
        void fetch(channel, { method: 'POST' }).catch(() => {});
      channels.clear();
    }
    page.on('close', hangUp);
    page.on('request', request => {
      if (request.isNavigationRequest() && request.frame() === page.mainFrame())
        hangUp();
      const { origin, pathname, searchParams } = new URL(request.url());
      const session = searchParams.get('SID');
      if (session)
        channels.add(
          `${origin}${pathname}?VER=8&TYPE=terminate&RID=0&SID=${encodeURIComponent(session)}`,
        );
    });
  });
}
