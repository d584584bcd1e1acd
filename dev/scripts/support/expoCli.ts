import { runProcess, type ProcessOptions } from './childProcess';
import { resolveFromRoot } from './paths';

/** Runs the Expo CLI inside `workspace`, whose package.json selects the entry point. */
export function runExpoCli(
  workspace: 'mobile' | 'dev',
  args: string[],
  options: Pick<ProcessOptions, 'env' | 'onOutputLine'> = {},
): Promise<void> {
  return runProcess({
    name: `expo ${args[0]}`,
    command: resolveFromRoot('node_modules/.bin/expo'),
    args,
    cwd: resolveFromRoot(workspace),
    ...options,
  });
}
