import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/icons';
import type { Result } from '@/components/ui/result-view';
import { useFormatters } from '@/context/language';
import { isOneOf } from '@/domain/is-one-of';
import { formatRupees } from '@/domain/money';
import { getClosingReason, type Task } from '@/domain/task';
import { useOutboxState } from '@/hooks/use-outbox';

import { TASK_STATUS_TONES } from './task-tones';

const OUTCOME_STATUSES = ['submitted', 'completed', 'rejected', 'cancelled'] as const;

const OUTCOME_ICONS: Record<(typeof OUTCOME_STATUSES)[number], IconName> = {
  submitted: 'pending',
  completed: 'success',
  rejected: 'error',
  cancelled: 'failure',
};

/** Describes to its worker how `task` ended. Returns null while it is active. */
export function useTaskOutcome(task: Task): Result | null {
  const { t } = useTranslation();
  const { formatReason } = useFormatters();
  const { sentActions } = useOutboxState();
  const { status } = task;
  if (!isOneOf(OUTCOME_STATUSES, status)) return null;

  const variables = {
    amount: formatRupees(task.payPaise),
    reason: formatReason(getClosingReason(task) ?? ''),
  };
  const hasLateProof = sentActions.some(
    ({ action, outcome }) => action.taskId === task.id && outcome.status === 'cancelled',
  );
  return {
    icon: OUTCOME_ICONS[status],
    tone: TASK_STATUS_TONES[status],
    title: t(`outcome.${status}.title`, variables),
    text: t(hasLateProof ? 'outcome.cancelled.lateProofText' : `outcome.${status}.text`, variables),
  };
}
