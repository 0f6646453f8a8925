import { createHash, createHmac } from 'node:crypto';

export function computeSha256(content: string | Buffer): string {
  return createHash('sha256').update(content).digest('hex');
}

/** Hashes a value whose space is small enough to enumerate without `secret`. */
export function computeKeyedHash(secret: string, ...parts: string[]): string {
  return createHmac('sha256', secret).update(parts.join(':')).digest('hex');
}

/** Returns the same ID for each repeat of a request. It is short enough for a bank remark. */
export function deriveDocumentId(callerId: string, requestId: string): string {
  return computeSha256(`${callerId}:${requestId}`).slice(0, 20).toUpperCase();
}
