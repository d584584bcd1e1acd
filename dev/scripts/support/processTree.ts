import { execFileSync } from 'node:child_process';
import { groupBy } from '@freguesia/domain/arrays';

/** Returns `rootPid` and the ids of all its descendants, including those in other process groups. */
export function listProcessTree(rootPid: number): number[] {
  const processes = execFileSync('ps', ['-A', '-o', 'pid=', '-o', 'ppid='], { encoding: 'utf8' })
    .trim()
    .split('\n')
    .map((line) => {
      const [pid, parentPid] = line.trim().split(/\s+/);
      return { pid: Number(pid), parentPid: Number(parentPid) };
    });
  const childrenByParentPid = groupBy(processes, (entry) => entry.parentPid);
  const listSubtree = (pid: number): number[] => [
    pid,
    ...(childrenByParentPid.get(pid) ?? []).flatMap((child) => listSubtree(child.pid)),
  ];
  return listSubtree(rootPid);
}

/** Sends `signal` to `pid` (a process group if negative), unless it has already exited. */
export function sendSignal(pid: number, signal: NodeJS.Signals): void {
  try {
    process.kill(pid, signal);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ESRCH') throw error;
  }
}
