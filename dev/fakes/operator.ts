import type { OperatorConfig } from '@/lib/services';

export const FAKE_OPERATOR: OperatorConfig = {
  supportPhone: '+91 11 0000 0000',
  supportEmail: 'support@paaskaam.example',
  payoutWorkingDays: 1,
};
