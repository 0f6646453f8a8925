import type { CityId } from '@/domain/cities';
import type { Coordinates } from '@/domain/geo';
import { formatAmount } from '@/domain/money';
import {
  parseCoordinates,
  parseMinutes,
  parseOrThrow,
  parsePhone,
  parseRupees,
  parseShortText,
} from '@/domain/parsers';
import {
  hasDropPoint,
  type ProofType,
  type Task,
  type TaskPoint,
  type TaskType,
} from '@/domain/task';
import type { TaskDraft } from '@/domain/task-draft';
import type { CustomStep } from '@/domain/task-steps';
import { MINUTE_MS } from '@/domain/time';
import { isBlank } from '@/lib/forms';

export const EXPIRY_OPTIONS_MINUTES = [30, 60, 120, 240, 480, 1440];
const DEFAULT_EXPIRY_MINUTES = 120;

interface PointValues {
  label: string;
  coordinates: string;
}

/** The New task form, as typed. */
export interface TaskValues {
  type: TaskType;
  city: CityId;
  pickup: PointValues;
  drop: PointValues;
  customSteps: CustomStep[];
  proofType: ProofType;
  pay: string;
  estMinutes: string;
  expiresInMinutes: number;
  recipientPhone: string;
}

export const EMPTY_TASK_VALUES: TaskValues = {
  type: 'delivery',
  city: 'delhi_ncr',
  pickup: { label: '', coordinates: '' },
  drop: { label: '', coordinates: '' },
  customSteps: [],
  proofType: 'photo',
  pay: '',
  estMinutes: '',
  expiresInMinutes: DEFAULT_EXPIRY_MINUTES,
  recipientPhone: '',
};

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${Number(lat.toFixed(6))}, ${Number(lng.toFixed(6))}`;
}

function getPointValues(point: TaskPoint): PointValues {
  return { label: point.label, coordinates: formatCoordinates(point) };
}

export function getDuplicateValues(task: Task): TaskValues {
  const lifetimeMinutes = (task.expiresAt.getTime() - task.createdAt.getTime()) / MINUTE_MS;
  return {
    type: task.type,
    city: task.city,
    pickup: getPointValues(task.pickup),
    drop: task.drop ? getPointValues(task.drop) : EMPTY_TASK_VALUES.drop,
    customSteps: task.steps
      .filter((step) => step.isCustom)
      .map(({ text, point }) => ({ text, point })),
    proofType: task.proofType,
    pay: formatAmount(task.payPaise),
    estMinutes: String(task.estMinutes),
    expiresInMinutes: EXPIRY_OPTIONS_MINUTES.includes(lifetimeMinutes)
      ? lifetimeMinutes
      : DEFAULT_EXPIRY_MINUTES,
    recipientPhone: task.recipientPhone ?? '',
  };
}

function parsePoint({ label, coordinates }: PointValues): TaskPoint {
  return {
    ...parseOrThrow(parseCoordinates, coordinates),
    label: parseOrThrow(parseShortText, label),
  };
}

/** `values` must have passed the form's validation. */
export function parseTaskValues({ pay, ...values }: TaskValues): TaskDraft {
  const hasDrop = hasDropPoint(values.type);
  return {
    ...values,
    pickup: parsePoint(values.pickup),
    drop: hasDrop ? parsePoint(values.drop) : null,
    customSteps: values.customSteps.map(({ text, point }) => ({
      text: parseOrThrow(parseShortText, text),
      point: hasDrop ? point : 'pickup',
    })),
    payPaise: parseOrThrow(parseRupees, pay),
    estMinutes: parseOrThrow(parseMinutes, values.estMinutes),
    recipientPhone: isBlank(values.recipientPhone)
      ? null
      : parseOrThrow(parsePhone, values.recipientPhone),
  };
}
