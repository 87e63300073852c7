import dayjs from 'dayjs';

/** "5 Jan". */
export function dayAndMonth(time: string): string {
  return dayjs(time).format('D MMM');
}

/** "Today 17:42", "Yesterday 09:05", "5 Jan 18:30", and for another year "5 Jan 2026". */
export function dateAndTime(time: string, now = new Date()): string {
  const date = dayjs(time);
  const daysAgo = dayjs(now).startOf('day').diff(date.startOf('day'), 'day');
  const older = date.isSame(now, 'year') ? 'D MMM HH:mm' : 'D MMM YYYY';
  return date.format(['[Today] HH:mm', '[Yesterday] HH:mm'][daysAgo] ?? older);
}

/** "1:05". */
export function minutesAndSeconds(seconds: number): string {
  return dayjs().startOf('hour').add(seconds, 'second').format('m:ss');
}
