import { createI18n } from '@/lib/i18n';

test.each([
  ['amount_below_minimum', 'Minimum ₹100'],
  ['amount_above_maximum', 'You can withdraw up to ₹1,00,000 at a time.'],
  ['pay_out_of_range', 'A task pays ₹10 to ₹10,000.'],
] as const)('the text of %s names the enforced limit', (errorCode, expected) => {
  expect(createI18n('en').t(`errors.${errorCode}`)).toBe(expected);
});

test.each(['Photo <b> & "ID"', 'Costs $& or $1', 'See $t(common.back)', 'Under {{minWithdrawal}}'])(
  'the variable value %s is inserted as plain text',
  (reason) => {
    expect(createI18n('en').t('status.rejected.text', { reason })).toBe(`Reason: ${reason}`);
  },
);
