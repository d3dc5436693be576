import { formatDayMonth, getLocalTime, getWeekdayName } from '@tercet/engine';
import moment from 'moment';

/** Formats (1, 'change') as "1 change" and (2, 'change') as "2 changes". */
export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Formats an instant as "today at 09:05" or "3 Mar at 09:05". */
export function formatRecentTime(instant, today) {
  const localTime = getLocalTime(instant);
  const time = moment.utc(localTime);
  const dayText = localTime.startsWith(today) ? 'today' : time.format('D MMM');
  return `${dayText} at ${time.format('HH:mm')}`;
}

/** Formats '2027-03-06' as "Saturday 6 March". */
export function formatWeekdayDate(date) {
  return `${getWeekdayName(date)} ${formatDayMonth(date)}`;
}

const DAY_NAME_FORMATS = {
  lastWeek: 'dddd',
  lastDay: '[yesterday]',
  sameDay: '[today]',
  nextDay: '[tomorrow]',
  nextWeek: 'dddd',
  sameElse: 'D MMMM',
};

/** Formats date as "today", "yesterday", "Saturday" or, a week or more from today, "6 March". */
export function formatDayName(date, today) {
  return moment.utc(date).calendar(moment.utc(today), DAY_NAME_FORMATS);
}

/** Formats '2027-03-06' as "6 March 2027". */
export function formatDate(date) {
  return `${formatDayMonth(date)} ${date.slice(0, 4)}`;
}

/** Formats "29 Mar – 4 Apr", or "4 Apr" for one day, with the year when it is not that of today. */
export function formatDateRange(startDate, endDate, today) {
  const end = moment.utc(endDate);
  const endText = end.format(end.isSame(moment.utc(today), 'year') ? 'D MMM' : 'D MMM YYYY');
  return startDate === endDate ? endText : `${moment.utc(startDate).format('D MMM')} – ${endText}`;
}

/** Formats (['pool', 'bike', 'gym'], 'or') as "pool, bike or gym". */
export function joinWords(words, conjunction) {
  return [words.slice(0, -1).join(', '), words.at(-1)].filter(Boolean).join(` ${conjunction} `);
}

/** Makes the spaces beside each number of text non-breaking, so that "4 h 20 min" stays on one line. */
export function preventLineBreaks(text) {
  return text.replace(/(?<=\d) | (?=\d)/g, '\u00A0');
}
