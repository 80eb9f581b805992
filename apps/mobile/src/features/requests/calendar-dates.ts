// A date here is a `YYYY-MM-DD` string. All arithmetic and formatting is in UTC, so no time zone shifts the day.

const DAYS_PER_WEEK = 7;
/** Every month gets six weeks, so that the calendar keeps its height. */
const WEEK_COUNT = 6;

const parseDate = (date: string): Date => new Date(`${date}T00:00:00Z`);

function createDate(year: number, monthIndex: number, day: number): string {
  return new Date(Date.UTC(year, monthIndex, day)).toISOString().slice(0, 10);
}

function createFormatter(options: Intl.DateTimeFormatOptions): (date: string) => string {
  const format = new Intl.DateTimeFormat("en-GB", { ...options, timeZone: "UTC" });
  return (date) => format.format(parseDate(date));
}

export const formatDate = createFormatter({ day: "numeric", month: "long", year: "numeric" });
export const formatDayAndMonth = createFormatter({ day: "numeric", month: "long" });
export const formatMonth = createFormatter({ month: "long", year: "numeric" });

/** The day in the device's time zone. */
export function getToday(): string {
  const now = new Date();
  return createDate(now.getFullYear(), now.getMonth(), now.getDate());
}

/** The first day of the month that is `monthCount` months after that of `date`. */
export function addMonths(date: string, monthCount: number): string {
  const parsed = parseDate(date);
  return createDate(parsed.getUTCFullYear(), parsed.getUTCMonth() + monthCount, 1);
}

/** The weeks of the month of `date`, from Monday. A day of a neighbouring month is null. */
export function listWeeks(date: string): (string | null)[][] {
  const firstDay = parseDate(addMonths(date, 0));
  const leadingDayCount = (firstDay.getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return Array.from({ length: WEEK_COUNT }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) => {
      const day = weekIndex * DAYS_PER_WEEK + dayIndex - leadingDayCount + 1;
      const cellDate = createDate(firstDay.getUTCFullYear(), firstDay.getUTCMonth(), day);
      return cellDate.startsWith(date.slice(0, 7)) ? cellDate : null;
    }),
  );
}
