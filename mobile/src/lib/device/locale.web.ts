interface WeekInfo {
  firstDay: number;
}

export const deviceLocale: string = navigator.language;

const locale: Intl.Locale & { getWeekInfo?: () => WeekInfo; weekInfo?: WeekInfo } = new Intl.Locale(
  deviceLocale,
);

/** 0 is Sunday, which a browser counts as 7. One that does not say gets Monday, as in ISO 8601. */
export const weekStart: number = ((locale.getWeekInfo?.() ?? locale.weekInfo)?.firstDay ?? 1) % 7;

export const hourCycle = undefined;
