import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** A date with no time or zone, as `YYYY-MM-DD`. String order is date order. */
export type CalendarDate = string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

// Asia/Kolkata has no daylight saving time, so a fixed offset is exact.
const INDIA_OFFSET_MINUTES = 330;

/** Returns a value whose fields and `format` give the clock time in Asia/Kolkata at `instant`. */
export function getIndiaTime(instant: Date): Dayjs {
  return dayjs.utc(instant).add(INDIA_OFFSET_MINUTES, 'minute');
}

export function getIndiaDate(instant: Date): CalendarDate {
  return getIndiaTime(instant).format(CALENDAR_DATE_FORMAT);
}

/** Returns Monday to Sunday of the week that contains `instant` in Asia/Kolkata. */
export function getWeekDates(instant: Date): CalendarDate[] {
  const today = getIndiaTime(instant);
  const monday = today.subtract((today.day() + 6) % 7, 'day');
  return Array.from({ length: 7 }, (_, dayIndex) =>
    monday.add(dayIndex, 'day').format(CALENDAR_DATE_FORMAT),
  );
}

export function isCalendarDate(text: string): boolean {
  const date = dayjs.utc(text);
  return date.isValid() && date.format(CALENDAR_DATE_FORMAT) === text;
}

export function addMilliseconds(instant: Date, durationMs: number): Date {
  return new Date(instant.getTime() + durationMs);
}
