import type { ProcessOptions } from './childProcess';
import { resolveFromRoot } from './paths';

/** Returns the options that run the Expo CLI inside `workspace`, whose package.json selects the entry point. */
export function buildExpoCommand(workspace: 'mobile' | 'dev', args: string[]): ProcessOptions {
  return {
    name: `expo ${args[0]}`,
    command: resolveFromRoot('node_modules/.bin/expo'),
    args,
    cwd: resolveFromRoot(workspace),
  };
}
