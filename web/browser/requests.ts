const REQUEST_TIMEOUT_MS = 20_000;

/** Returns the response's body, whatever its status. Rejects on a network failure or after `REQUEST_TIMEOUT_MS`. */
export async function fetchText(url: string, options: RequestInit = {}): Promise<string> {
  // `AbortSignal.timeout` is newer than the oldest supported browsers.
  const controller = new AbortController();
  const timeoutId = window.setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, { ...options, signal: controller.signal });
    return await response.text();
  } finally {
    window.clearTimeout(timeoutId);
  }
}

/** Returns an empty document when the request fails. */
export async function fetchDocument(url: string): Promise<Document> {
  const html = await fetchText(url).catch(() => '');
  return new DOMParser().parseFromString(html, 'text/html');
}
