import { createHash } from 'node:crypto';
import type { Site } from '@freguesia/web/site';

/** The policy allows the inlined stylesheet and scripts by their hashes, and no other style or script. */
export function buildSecurityHeaders(site: Site): Record<string, string> {
  const directives = [
    "default-src 'none'",
    `script-src ${Object.values(site.scripts).map(buildHashSource).join(' ')}`,
    `style-src ${buildHashSource(site.stylesheet)}`,
    // A catalog's photos are on any host that its curator chose.
    'img-src * data:',
    "font-src 'self'",
    "connect-src 'self'",
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ];
  return {
    'Content-Security-Policy': directives.join('; '),
    'Referrer-Policy': 'same-origin',
    'X-Content-Type-Options': 'nosniff',
  };
}

function buildHashSource(source: string): string {
  return `'sha256-${createHash('sha256').update(source).digest('base64')}'`;
}
