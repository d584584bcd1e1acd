import { createStandInServices, type StandInOptions } from '@freguesia/dev/standIns/standInServices';
import type { CalendarDate } from '@freguesia/domain/calendarDate';
import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import path from 'node:path';
import type { Services } from '../../lib/services';
import { ServicesContext } from '../../lib/servicesContext';

const ROUTES_DIRECTORY = path.resolve(__dirname, '../../app');
/** React commits between steps, so a flush follows a chain of this many effects that each wait for a promise. */
const FLUSH_STEP_COUNT = 10;
const FLUSH_STEP_MS = 40;

type StandIns = ReturnType<typeof createStandInServices>;

interface RenderAppOptions extends StandInOptions {
  route?: string;
  /** Runs before the first render, to start offline, with a failing service or from a notification. */
  beforeRender?(controls: StandIns['controls'], services: Services): void | Promise<void>;
}

/** Advances Jest's fake timers, and renders the result. The app's own clock moves only with `setNow`. */
export async function advanceTimers(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets saves, sync and navigation that are under way finish. */
export async function flushUpdates() {
  for (let step = 0; step < FLUSH_STEP_COUNT; step++) await advanceTimers(FLUSH_STEP_MS);
}

async function renderRoutes(services: Services, route: string) {
  const view = renderRouter(ROUTES_DIRECTORY, {
    initialUrl: route,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await flushUpdates();
  return view;
}

/** Renders the real routes on the in-memory services, under fake timers, and waits for the first sync. */
export async function renderApp({ route = '/', beforeRender, ...options }: RenderAppOptions = {}) {
  jest.useFakeTimers();
  // Timers left by the previous test's app must not run in this one.
  jest.clearAllTimers();
  const { services, controls } = createStandInServices(options);
  await beforeRender?.(controls, services);
  let view = await renderRoutes(services, route);

  async function applyChange(change: () => unknown) {
    await flushUpdates();
    await act(async () => change());
    await flushUpdates();
  }

  return {
    ...controls,
    services,
    /** Runs a change from outside the app, such as a write on `server`, and renders its result. */
    applyChange,
    setOnline: (isOnline: boolean) => applyChange(() => controls.setOnline(isOnline)),
    answerConfirmation: (isConfirmed: boolean) => applyChange(() => controls.answerConfirmation(isConfirmed)),
    pickDate: (date: CalendarDate | null) => applyChange(() => controls.pickDate(date)),
    pressNotification: (targetRoute: string) => applyChange(() => controls.pressNotification(targetRoute)),
    getPathname: () => view.getPathname(),
    getSearchParams: () => view.getSearchParams(),
    /** Unmounts the app and starts it again on the same storage and server. */
    async restartApp(restartRoute = route) {
      view.unmount();
      await flushUpdates();
      view = await renderRoutes(services, restartRoute);
    },
  };
}
