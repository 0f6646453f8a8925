import type { TaskStatus, TaskType } from '@/domain/task';
import type { Tone } from '@/lib/theme';

export const TASK_TYPE_TONES: Record<TaskType, Tone> = {
  delivery: 'brand',
  pickup_drop: 'info',
  buy_deliver: 'warning',
  queue: 'neutral',
  photo: 'success',
};

export const TASK_STATUS_TONES: Record<TaskStatus, Tone> = {
  open: 'info',
  accepted: 'brand',
  in_progress: 'brand',
  submitted: 'warning',
  completed: 'success',
  rejected: 'danger',
  cancelled: 'danger',
  expired: 'neutral',
};
