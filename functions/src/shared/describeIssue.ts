import type { ZodError } from 'zod';

/** Returns the first issue of `error` with its path under `rootName`, such as "data.email: Invalid email address". */
export function describeIssue({ issues: [issue] }: ZodError, rootName: string): string {
  return `${[rootName, ...(issue?.path ?? [])].join('.')}: ${issue?.message}`;
}
