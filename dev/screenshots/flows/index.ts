import type { Flow } from '../run-flow';

import { captureAccount } from './account';
import { captureEndToEnd } from './end-to-end';
import { captureOnboarding } from './onboarding';
import { captureStaff } from './staff';
import { captureTasks } from './tasks';

export const FLOWS = new Map<string, Flow>([
  ['end-to-end', captureEndToEnd],
  ['onboarding', captureOnboarding],
  ['tasks', captureTasks],
  ['account', captureAccount],
  ['staff', captureStaff],
]);
