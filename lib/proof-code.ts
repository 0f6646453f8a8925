import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues } from 'expo-crypto';

import { CODE_LENGTH } from '@/domain/otp';
import { getProofCodeHashInput } from '@/domain/proof';

export function generateProofCode(): string {
  const randomValue = new DataView(getRandomValues(new Uint8Array(4)).buffer).getUint32(0);
  return String(randomValue % 10 ** CODE_LENGTH).padStart(CODE_LENGTH, '0');
}

export function hashProofCode(taskId: string, code: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, getProofCodeHashInput(taskId, code));
}
