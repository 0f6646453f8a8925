import dayjs from 'dayjs';
import 'dayjs/locale/hi';
import type { TFunction } from 'i18next';

import { CITIES, type CityId } from '@/domain/cities';
import type { Language } from '@/domain/languages';
import type { PayoutMethod } from '@/domain/payout-method';
import { isReasonPreset } from '@/domain/reasons';
import type { SupportTicket } from '@/domain/support-ticket';
import type { StepDefinition } from '@/domain/task';
import { type CalendarDate, getIndiaTime, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';

export interface Formatters {
  formatDate(date: CalendarDate): string;
  formatWeekday(date: CalendarDate): string;
  formatDateTime(instant: Date): string;
  formatTime(instant: Date): string;
  formatDuration(totalMinutes: number): string;
  formatCountdown(remainingMs: number): string;
  formatDistance(distanceKm: number): string;
  formatCity(cityId: CityId): string;
  formatReason(reason: string): string;
  formatStep(step: StepDefinition): string;
  formatPayoutMethod(method: PayoutMethod): string;
  formatPayoutTime(workingDays: number): string;
  formatTicket(ticket: SupportTicket): string;
}

/** Formats ten digits, with or without a country code, as `+91 98765 43210`. */
export function formatPhone(phone: string): string {
  return `+91 ${phone.slice(-10, -5)} ${phone.slice(-5)}`;
}

export function joinDetails(...details: (string | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Every time is shown in Asia/Kolkata. */
export function createFormatters(t: TFunction, language: Language): Formatters {
  const locale = language === 'hi' ? 'hi' : 'en';

  function formatHours(hours: number): string {
    return hours === 1 ? t('units.oneHour') : t('units.hours', { hours });
  }

  function formatDuration(totalMinutes: number): string {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) return t('units.minutes', { minutes });
    return minutes === 0
      ? formatHours(hours)
      : `${formatHours(hours)} ${t('units.minutes', { minutes })}`;
  }

  return {
    formatDuration,
    formatDate: (date) => dayjs(date).locale(locale).format('D MMMM YYYY'),
    formatWeekday: (date) => dayjs(date).locale(locale).format('ddd'),
    formatTime: (instant) => getIndiaTime(instant).format('h:mm A'),
    formatDateTime(instant) {
      const time = getIndiaTime(instant).locale(locale);
      const isThisYear = time.year() === getIndiaTime(new Date()).year();
      const dayFormat = locale === 'hi' ? 'D MMMM' : 'D MMM';
      return time.format(isThisYear ? `${dayFormat}, h:mm A` : `${dayFormat} YYYY, h:mm A`);
    },
    formatCountdown(remainingMs) {
      if (remainingMs >= HOUR_MS) return formatHours(Math.round(remainingMs / HOUR_MS));
      const minutes = Math.floor(remainingMs / MINUTE_MS);
      const seconds = Math.floor((remainingMs % MINUTE_MS) / SECOND_MS);
      return `${minutes}:${String(seconds).padStart(2, '0')}`;
    },
    formatDistance: (distanceKm) => t('units.approxKm', { km: distanceKm.toFixed(1) }),
    formatPayoutTime: (days) =>
      days === 1 ? t('units.withinOneWorkingDay') : t('units.withinWorkingDays', { days }),
    formatTicket: ({ topic, message }) =>
      topic === 'worker_message' ? message : t(`ticketTopics.${topic}`),
    formatCity: (cityId) => CITIES[cityId].names[language],
    formatReason: (reason) => (isReasonPreset(reason) ? t(`reasons.${reason}`) : reason),
    formatStep: (step) => (step.isCustom ? step.text : t(`steps.${step.text}`)),
    formatPayoutMethod: ({ upiId, accountLast4 }) =>
      upiId ?? t('payout.accountEnding', { last4: accountLast4 }),
  };
}
