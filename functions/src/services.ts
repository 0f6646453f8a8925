import type { Language } from '@/domain/languages';
import type { PayoutDetails } from '@/domain/payout-method';
import type { PushData } from '@/domain/push';
import type { Settlement, Withdrawal } from '@/domain/withdrawal';

export interface SmsMessage {
  /** Ten digits, with no country code. */
  phone: string;
  /** With `language`, selects the text: carriers deliver only registered templates. */
  template: 'otp' | 'proofCode';
  language: Language;
  code: string;
}

export interface SmsGateway {
  /** Rejects unless the provider accepted `message`. The error holds no phone number or code. */
  send(message: SmsMessage): Promise<void>;
}

export interface PushMessage {
  token: string;
  title: string;
  body: string;
  data: PushData;
}

export interface PushSender {
  send(message: PushMessage): Promise<void>;
}

export interface MediaStore {
  put(key: string, bytes: Buffer): Promise<void>;
  /** Resolves to null when nothing is stored under `key`. */
  getUrl(key: string): Promise<string | null>;
  /** Succeeds when nothing is stored under `key`. */
  delete(key: string): Promise<void>;
}

export type ValidationResult =
  { isValid: true; providerFundAccountId: string } | { isValid: false };

export type PayoutResult = Settlement | { status: 'processing' };

export interface PayoutGateway {
  validate(method: { workerId: string; details: PayoutDetails }): Promise<ValidationResult>;
  /** Idempotent on `withdrawal.id`. A rejection means that the outcome is unknown. */
  pay(withdrawal: Withdrawal & { providerFundAccountId: string }): Promise<PayoutResult>;
}

/** What an entry point hands to the backend. */
export interface BackendServices {
  smsGateway: SmsGateway;
  pushSender: PushSender;
  mediaStore: MediaStore;
  payoutGateway: PayoutGateway;
  /** The HMAC key for sign-in codes, phone numbers, IP addresses and ID numbers. */
  hashSecret: string;
  maxOtpsPerIpPerHour: number;
}
