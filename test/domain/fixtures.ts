import type { Task } from '@/domain/task';
import { createOpenTask, type TaskDraft } from '@/domain/task-draft';
import { createEmptyWallet, type LedgerEntry, type Wallet } from '@/domain/wallet';
import { createDraftWorker, type Worker } from '@/domain/worker';

export const NOW = new Date('2026-03-11T10:00:00+05:30');
export const DELHI_CENTER = { lat: 28.6315, lng: 77.2167 };
export const PROPERTY_OPTIONS = { seed: 20260311, numRuns: 200 };

const KM_PER_DEGREE_OF_LATITUDE = 111.195;

export function getPointNorth(distanceKm: number, origin = DELHI_CENTER) {
  const lat = origin.lat + distanceKm / KM_PER_DEGREE_OF_LATITUDE;
  return { lat, lng: origin.lng, label: `${distanceKm} km north` };
}

export function buildWorker(overrides: Partial<Worker> = {}): Worker {
  return {
    ...createDraftWorker({ id: 'worker-1', phone: '9876543210', language: 'en', createdAt: NOW }),
    name: 'Ravi Kumar',
    dob: '1995-04-12',
    city: 'delhi_ncr',
    skills: ['delivery'],
    status: 'approved',
    online: true,
    lastLocation: { ...DELHI_CENTER, at: NOW },
    ...overrides,
  };
}

export function buildDraft(overrides: Partial<TaskDraft> = {}): TaskDraft {
  return {
    type: 'delivery',
    city: 'delhi_ncr',
    pickup: getPointNorth(2),
    drop: getPointNorth(4),
    customSteps: [],
    proofType: 'photo',
    payPaise: 12_000,
    estMinutes: 30,
    expiresInMinutes: 60,
    recipientPhone: '9123456780',
    ...overrides,
  };
}

export function buildTask(overrides: Partial<Task> = {}): Task {
  const origin = { id: 'task-1', createdBy: 'reviewer-1', createdAt: NOW };
  return { ...createOpenTask(buildDraft(), origin), ...overrides };
}

export function buildWallet(overrides: Partial<Wallet> = {}): Wallet {
  return { ...createEmptyWallet('worker-1'), ...overrides };
}

export function buildEntry(overrides: Partial<LedgerEntry> = {}): LedgerEntry {
  return {
    id: 'earning_task-1',
    workerId: 'worker-1',
    kind: 'task_earning',
    amountPaise: 12_000,
    state: 'available',
    at: NOW,
    ...overrides,
  };
}
