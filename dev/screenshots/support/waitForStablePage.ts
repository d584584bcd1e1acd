import type { Page } from '@playwright/test';

const IDLE_DURATION_MS = 300;
/** A page that animates forever is captured after this long. */
const TIMEOUT_MS = 5000;

/** Waits until fonts and images have loaded and the DOM has not changed for `IDLE_DURATION_MS`. */
export async function waitForStablePage(page: Page): Promise<void> {
  await page.evaluate(
    async ({ idleDurationMs, timeoutMs }) => {
      const deadline = performance.now() + timeoutMs;
      let lastChangeTime = performance.now();
      const observer = new MutationObserver(() => (lastChangeTime = performance.now()));
      observer.observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });

      while (performance.now() < Math.min(lastChangeTime + idleDurationMs, deadline)) {
        await new Promise(requestAnimationFrame);
        const isImageLoading = Array.from(document.images).some((image) => image.currentSrc && !image.complete);
        if (isImageLoading || document.fonts.status === 'loading') lastChangeTime = performance.now();
      }
      observer.disconnect();
    },
    { idleDurationMs: IDLE_DURATION_MS, timeoutMs: TIMEOUT_MS },
  );
}
