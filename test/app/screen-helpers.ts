import { randomUUID } from 'node:crypto';

import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { addBalance, payoutGateway, type TestUser, waitForTriggers } from '@/test/support';
import { enterText, findText, getTexts, pressControl, waitForScreen } from '@/test/support/app';

export const NETWORK_ERROR_TEXT = 'Could not connect. Check your internet and try again.';

export const BANK_DETAILS = {
  kind: 'bank',
  accountNumber: '001234567890',
  ifsc: 'SBIN0001234',
  holderName: 'Ravi Kumar',
} as const;

export function pressHardwareBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Resolves to the text that follows `label` in a detail row. */
export async function findDetail(label: string) {
  await findText(label);
  const texts = getTexts();
  return texts[texts.indexOf(label) + 1];
}

export function getMatchingTexts(pattern: RegExp) {
  return getTexts().filter((text) => pattern.test(text));
}

/** Resolves to the text of each error, once `errorCount` errors are visible. */
export function findErrorTexts(errorCount = 1) {
  return waitForScreen(() => {
    const alerts = screen.queryAllByRole('alert');
    if (alerts.length !== errorCount)
      throw new Error(`found ${alerts.length} alerts, expected ${errorCount}`);
    return alerts.map((alert) => alert.props.children);
  });
}

export async function enterBankDetails() {
  await pressControl('Bank account', 'radio');
  await enterText('Account number', '0012 3456 7890');
  await enterText('Account number again', '००१२३४५६७८९०');
  await enterText('IFSC', 'sbino001234');
  await enterText('Account holder', 'Ravi Kumar');
}

/** Credits `worker` and withdraws the amount. Resolves to the ID once the gateway has responded. */
export async function createWithdrawal(
  worker: TestUser,
  amountPaise: number,
  outcome: 'processing' | 'paid' | 'failed' = 'processing',
) {
  await payoutGateway.configure({ outcome });
  await addBalance(worker, amountPaise);
  const { withdrawalId } = await worker.api.requestWithdrawal({
    requestId: randomUUID(),
    amountPaise,
  });
  await waitForTriggers();
  return withdrawalId;
}
