import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { secondsToHours } from 'date-fns/secondsToHours';
import { secondsToMinutes } from 'date-fns/secondsToMinutes';
import type { TFunction } from 'i18next';

/** Formats values for display in one language. */
export interface Formatter {
  formatNumber(value: number, fractionDigitCount?: number): string;
  /** "+4", "0", "−6.0" */
  formatSignedNumber(value: number, fractionDigitCount?: number): string;
  /** Formats a fraction from 0 to 1: "70%". */
  formatPercent(fraction: number): string;
  /** "432 Hz", "2.4 kHz" */
  formatFrequency(frequencyHz: number): string;
  /** Shows the two largest units: "45 s", "1 min 30 s", "21 h 12 min". */
  formatDuration(totalSeconds: number): string;
  /** "11:55 PM", or "23:55" by language and device setting. */
  formatClockTime(date: Date | number): string;
  /** "Today", "Yesterday", "Jan 3", or "Jan 3, 2026" in another year. */
  formatDay(date: Date | string): string;
}

/** Returns a function that reuses each format. Constructing one is too slow for a drag frame or a list row. */
function createFormatCache<Options, Format>(
  FormatClass: new (language: string, options: Options) => Format,
): (language: string, options: Options) => Format {
  const formats = new Map<string, Format>();
  return (language, options) => {
    const cacheKey = JSON.stringify([language, options]);
    const format = formats.get(cacheKey) ?? new FormatClass(language, options);
    formats.set(cacheKey, format);
    return format;
  };
}

const getNumberFormat = createFormatCache(Intl.NumberFormat);
const getDateTimeFormat = createFormatCache(Intl.DateTimeFormat);

export function createFormatter(language: string, t: TFunction, uses24HourClock: boolean | null): Formatter {
  function formatNumber(value: number, fractionDigitCount = 0): string {
    const options = { minimumFractionDigits: fractionDigitCount, maximumFractionDigits: fractionDigitCount };
    return getNumberFormat(language, options).format(value);
  }

  return {
    formatNumber,

    formatSignedNumber(value, fractionDigitCount = 0) {
      const magnitude = formatNumber(Math.abs(value), fractionDigitCount);
      if (Number(value.toFixed(fractionDigitCount)) === 0) return magnitude;
      return t(value > 0 ? 'units.positive' : 'units.negative', { value: magnitude });
    },

    formatPercent: (fraction) => getNumberFormat(language, { style: 'percent' }).format(fraction),

    formatFrequency(frequencyHz) {
      if (frequencyHz < 1000) return t('units.hertz', { value: formatNumber(frequencyHz) });
      const kilohertz = Math.round(frequencyHz / 100) / 10;
      return t('units.kilohertz', { value: formatNumber(kilohertz, Number.isInteger(kilohertz) ? 0 : 1) });
    },

    formatDuration(totalSeconds) {
      const roundedSeconds = Math.round(totalSeconds);
      const hours = secondsToHours(roundedSeconds);
      const minutes = secondsToMinutes(roundedSeconds) % 60;
      const seconds = roundedSeconds % 60;
      const values = { hours: formatNumber(hours), minutes: formatNumber(minutes), seconds: formatNumber(seconds) };
      if (hours > 0) return t(minutes > 0 ? 'units.hoursMinutes' : 'units.hours', values);
      if (minutes > 0) return t(seconds > 0 ? 'units.minutesSeconds' : 'units.minutes', values);
      return t('units.seconds', values);
    },

    formatClockTime(date) {
      const options: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit' };
      if (uses24HourClock !== null) options.hourCycle = uses24HourClock ? 'h23' : 'h12';
      return getDateTimeFormat(language, options).format(date);
    },

    formatDay(date) {
      if (isToday(date)) return t('common.today');
      if (isYesterday(date)) return t('common.yesterday');
      const year = isThisYear(date) ? undefined : 'numeric';
      return getDateTimeFormat(language, { day: 'numeric', month: 'short', year }).format(new Date(date));
    },
  };
}
