import { getCalendarDate } from '@inkgrid/core';
import { defineStrings } from './stringTable';

const ZH_WEEKDAYS = '日一二三四五六';
const EN_WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
export const EN_MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

/** Formats local days. Hermes has only part of `Intl`, and it varies with the phone. */
export const dateStrings = defineStrings({
  zh: {
    weekday: (localDay: number) => ZH_WEEKDAYS[getCalendarDate(localDay).weekday],
    date(localDay: number, today: number): string {
      if (localDay === today) return '今天';
      if (localDay === today - 1) return '昨天';
      const { year, month, day } = getCalendarDate(localDay);
      return `${year === getCalendarDate(today).year ? '' : `${year}年`}${month}月${day}日`;
    },
  },
  en: {
    weekday: (localDay) => EN_WEEKDAYS[getCalendarDate(localDay).weekday],
    date(localDay, today) {
      if (localDay === today) return 'Today';
      if (localDay === today - 1) return 'Yesterday';
      const { year, month, day } = getCalendarDate(localDay);
      return `${day} ${EN_MONTHS[month - 1]}${year === getCalendarDate(today).year ? '' : ` ${year}`}`;
    },
  },
});
