import { getCalendars, getLocales } from 'expo-localization';

const { firstWeekday, uses24hourClock } = getCalendars()[0];

export const deviceLocale: string = getLocales()[0].languageTag;

/** 0 is Sunday, which a phone counts as 1. */
export const weekStart: number = (firstWeekday ?? 2) - 1;

/** A phone's clock setting may differ from its locale's. */
export const hourCycle: 'h12' | 'h23' | undefined =
  uses24hourClock === null ? undefined : uses24hourClock ? 'h23' : 'h12';
