import { format } from 'date-fns';
import { localDate } from '@marea/core';
import { dayName } from './common';

/** "14:30", in the viewer's time zone. */
export function clockTime(timestamp: string): string {
  return format(new Date(timestamp), 'HH:mm');
}

/** "Today" or "Mon 4 Jan", in the viewer's time zone. */
export function dayOf(timestamp: string): string {
  return dayName(localDate(new Date(timestamp)), localDate(new Date()));
}

export function dayAndTime(timestamp: string): string {
  return `${dayOf(timestamp)}, ${clockTime(timestamp)}`;
}
