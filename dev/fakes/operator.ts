import type { OperatorConfig } from '@/lib/services';

export const FAKE_OPERATOR: OperatorConfig = {
  supportPhone: '+911100000000',
  supportEmail: 'support@paaskaam.example',
  payoutWorkingDays: 1,
};
