import type { ErrorCode } from '../errors';

import { normalizeProse } from './normalize';
import { acceptValue, type ParseResult, rejectInput } from './parser';

export const MAX_SHORT_TEXT_LENGTH = 500;
export const MAX_MESSAGE_LENGTH = 2000;

function parseProse(text: string, maxLength: number, lengthError: ErrorCode): ParseResult<string> {
  const prose = normalizeProse(text);
  if (prose === '') return rejectInput('field_required');
  return prose.length > maxLength ? rejectInput(lengthError) : acceptValue(prose);
}

/** Parses a reason, a step's text or an address. */
export function parseShortText(text: string): ParseResult<string> {
  return parseProse(text, MAX_SHORT_TEXT_LENGTH, 'text_too_long');
}

/** Parses a support ticket's message or reply. */
export function parseMessage(text: string): ParseResult<string> {
  return parseProse(text, MAX_MESSAGE_LENGTH, 'message_too_long');
}
