import type { IncomingHttpHeaders } from 'node:http';
import ipaddr from 'ipaddr.js';

/** One subscriber can use every address of an IPv6 /64, which is the first four 16-bit parts. */
const IPV6_PREFIX_PART_COUNT = 4;

/**
 * Returns the caller's IPv4 address or IPv6 /64 prefix, or 'unknown'. It is personal data: never store or log it.
 * Cloud Run appends the peer's address to `X-Forwarded-For`. The caller can forge every earlier entry, and so
 * `request.ip`, which is the first one.
 */
export function getCallerSubnet(headers: IncomingHttpHeaders): string {
  const lastEntry = headers['x-forwarded-for']?.toString().split(',').at(-1)?.trim();
  if (!lastEntry || !ipaddr.isValid(lastEntry)) return 'unknown';

  const address = ipaddr.process(lastEntry);
  if (address instanceof ipaddr.IPv4) return address.toString();
  return `${address.toNormalizedString().split(':', IPV6_PREFIX_PART_COUNT).join(':')}::/64`;
}
