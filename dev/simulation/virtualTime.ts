import { install, type Clock as FakeClock } from '@sinonjs/fake-timers';

export const START_TIME = Date.parse('2027-01-12T12:00:00Z');

export function installVirtualTime(): FakeClock {
  return install({ now: START_TIME, toFake: ['setTimeout', 'clearTimeout'] });
}

/** Runs `run`, and jumps from each timer to the next until it settles. */
export async function runInVirtualTime<Result>(run: (fakeClock: FakeClock) => Promise<Result>): Promise<Result> {
  const fakeClock = installVirtualTime();
  let isSettled = false;
  const result = run(fakeClock);
  void Promise.allSettled([result]).then(() => (isSettled = true));
  while (!isSettled) await fakeClock.nextAsync();
  fakeClock.uninstall();
  return result;
}
