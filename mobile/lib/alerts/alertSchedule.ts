import { groupBy } from '@freguesia/domain/arrays';
import { addDays, toCalendarDate, toLocalDate, type CalendarDate } from '@freguesia/domain/calendarDate';
import { compareText, formatList } from '@freguesia/domain/text';
import { routes } from '../routes';
import { getCustomerName } from '../selectors/customerSelectors';
import type { ScheduledNotification } from '../services';
import { iterateAlertEvents, type AlertEvent, type AlertKind, type AlertSource } from './alertEvents';

const ALERT_HOUR = 9;
/** iOS keeps 64 scheduled notifications, and Notifee on Android keeps 50. */
const MAX_DIGEST_COUNT = 48;
const MAX_NAMES_PER_LINE = 3;

/** In the order of a digest's lines. `title` heads a digest that has no other kind. */
const KIND_TEXTS: readonly { kind: AlertKind; title: string; buildLine(names: string): string }[] = [
  { kind: 'birthday', title: 'Dia de dar parabéns', buildLine: (names) => `Aniversário de ${names}.` },
  { kind: 'instalmentToday', title: 'Dia de receber', buildLine: (names) => `Parcela de ${names} vence hoje.` },
  {
    kind: 'instalmentTomorrow',
    title: 'Amanhã é dia de receber',
    buildLine: (names) => `Parcela de ${names} vence amanhã.`,
  },
  { kind: 'repurchase', title: 'Dia de vender de novo', buildLine: (names) => `Hora de repor para ${names}.` },
];

/** Returns one 9:00 digest for each of the next `MAX_DIGEST_COUNT` days that have events, earliest first. */
export function buildAlertSchedule(source: Omit<AlertSource, 'today'>, now: number): ScheduledNotification[] {
  const today = toCalendarDate(now);
  const startDate = now < getAlertTimestamp(today) ? today : addDays(today, 1);
  return Array.from(groupBy(iterateAlertEvents({ ...source, today }, startDate), (event) => event.date))
    .sort(([leftDate], [rightDate]) => compareText(leftDate, rightDate))
    .slice(0, MAX_DIGEST_COUNT)
    .map(([date, events]) => buildDigest(date, events));
}

function getAlertTimestamp(date: CalendarDate): number {
  return toLocalDate(date).setHours(ALERT_HOUR);
}

function buildDigest(date: CalendarDate, events: readonly AlertEvent[]): ScheduledNotification {
  const sections = KIND_TEXTS.flatMap(({ kind, title, buildLine }) => {
    const customers = new Set(events.filter((event) => event.kind === kind).map((event) => event.customer));
    const names = Array.from(customers, getCustomerName).sort();
    return names.length > 0 ? [{ title, line: buildLine(formatList(names, MAX_NAMES_PER_LINE)) }] : [];
  });
  return {
    id: `digest-${date}`,
    timestamp: getAlertTimestamp(date),
    title: findCommonValue(sections.map(({ title }) => title)) ?? 'Suas clientes hoje',
    body: sections.map(({ line }) => line).join('\n'),
    route: findCommonValue(events.map(({ route }) => route)) ?? routes.today,
  };
}

/** Returns the value that every item of `values` equals, if there is one. */
function findCommonValue(values: readonly string[]): string | undefined {
  return new Set(values).size === 1 ? values[0] : undefined;
}
