import { type Href, router } from 'expo-router';

import type { PushData } from '@/domain/push';
import type { LedgerEntry } from '@/domain/wallet';
import { hasProfileDetails, type Worker } from '@/domain/worker';

/** Returns the first onboarding step that `worker` has not completed. */
export function getOnboardingRoute(worker: Worker): Href {
  if (!hasProfileDetails(worker)) return '/profile-setup';
  return worker.payoutMethodId === null ? '/payout-setup' : '/verification';
}

export function getOfferRoute(taskId: string): Href {
  return { pathname: '/tasks/[taskId]', params: { taskId } };
}

export function getTaskOutcomeRoute(taskId: string): Href {
  return { pathname: '/tasks/history/[taskId]', params: { taskId } };
}

export function getWithdrawalRoute(withdrawalId: string): Href {
  return { pathname: '/wallet/[withdrawalId]', params: { withdrawalId } };
}

export function getTaskSupportRoute(taskId: string): Href {
  return { pathname: '/profile/new-ticket', params: { taskId } };
}

export type StaffSection = 'profiles' | 'proofs' | 'withdrawals' | 'tickets' | 'tasks' | 'workers';

export function getStaffRoute(section: StaffSection, id: string): Href {
  return { pathname: `/staff/${section}/[id]`, params: { id } };
}

export function getLedgerRoute({ taskId, withdrawalId = '' }: LedgerEntry): Href {
  return taskId ? getTaskOutcomeRoute(taskId) : getWithdrawalRoute(withdrawalId);
}

export function getStaffLedgerRoute({ taskId, withdrawalId = '' }: LedgerEntry): Href {
  return taskId ? getStaffRoute('tasks', taskId) : getStaffRoute('withdrawals', withdrawalId);
}

function getPushRoute({ event, subjectId }: PushData): Href {
  switch (event) {
    case 'task_nearby':
      return getOfferRoute(subjectId);
    case 'profile_approved':
    case 'profile_rejected':
      return '/review-status';
    case 'proof_accepted':
    case 'proof_rejected':
    case 'task_cancelled':
      return getTaskOutcomeRoute(subjectId);
    case 'withdrawal_paid':
    case 'withdrawal_failed':
      return getWithdrawalRoute(subjectId);
    case 'support_reply':
      return '/profile/tickets';
    case 'set_offline':
      return '/home';
  }
}

/** A screen that a link opened has no history, so it returns to the start screen. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function goHome(): void {
  router.dismissTo('/home');
}

export function openPushScreen(data: PushData): void {
  const route = getPushRoute(data);
  // From a screen on top of the tabs, `navigate` would push a second tab navigator.
  if (route === '/home' && router.canDismiss()) goHome();
  else router.navigate(route);
}
