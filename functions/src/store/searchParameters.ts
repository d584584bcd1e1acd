import type { Request } from 'express';

/** `request.query` is not used: the Functions runtime fills it first, with a parser that can nest values. */
export function getSearchParameters({ url }: Pick<Request, 'url'>): URLSearchParams {
  return new URLSearchParams(url.replace(/^[^?]*/, ''));
}
