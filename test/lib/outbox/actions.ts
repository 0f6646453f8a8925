import type { ActionDetails, OutboxAction } from '@/lib/outbox/actions';

export const ACTED_AT = '2026-03-11T05:00:00.000Z';

function buildAction(id: string, details: ActionDetails, taskId = 'task-1'): OutboxAction {
  return { ...details, id, taskId, at: ACTED_AT };
}

export function buildStepAction(stepIndex: number, taskId?: string) {
  return buildAction(`step-${stepIndex}`, { kind: 'step', stepIndex }, taskId);
}

export function buildSkipAction(taskId?: string) {
  return buildAction('skip', { kind: 'skip', reason: 'unsafe' }, taskId);
}

export function buildCodeAction(taskId?: string) {
  return buildAction('code', { kind: 'code', codeHash: 'code-hash', position: null }, taskId);
}

export function buildPhotoAction() {
  const position = { lat: 28.65, lng: 77.21, isMocked: false };
  return buildAction('photo', { kind: 'photo', unfinishedReason: 'shop_closed', position });
}
