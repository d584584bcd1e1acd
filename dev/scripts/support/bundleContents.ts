import path from 'node:path';
import { ROOT_DIRECTORY } from './paths';
import { ScriptError } from './runScript';

interface ProductionBundle {
  name: string;
  /** Relative to the repository root. */
  entryPath: string;
  /** Absolute. */
  modulePaths: string[];
}

/** Throws if the bundle holds a module from dev/, or lacks its entry point, which would make the check meaningless. */
export function assertNoDevModules({ name, entryPath, modulePaths }: ProductionBundle): void {
  const relativePaths = modulePaths.map((modulePath) => path.relative(ROOT_DIRECTORY, modulePath));
  if (!relativePaths.includes(entryPath)) throw new ScriptError(`The ${name} bundle does not list ${entryPath}.`);

  const devPaths = relativePaths.filter((modulePath) => modulePath.startsWith('dev/'));
  if (devPaths.length > 0) throw new ScriptError(`The ${name} bundle holds modules from dev/: ${devPaths.join(', ')}`);
}
