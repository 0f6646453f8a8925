import { z } from 'zod';

import type { PlaceholderValues } from './placeholders';
import { buildRequest, type RequestTemplate } from './request-template';

const networkErrorSchema = z.object({ cause: z.object({ code: z.string() }) });

interface ProviderResponse {
  ok: boolean;
  status: number;
  body: string;
}

async function fetchResponse(request: Request, timeoutMs: number): Promise<ProviderResponse> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    // A redirect could send the credentials and the message to another host, or over plain HTTP.
    const response = await fetch(request, { redirect: 'manual', signal });
    return { ok: response.ok, status: response.status, body: await response.text() };
  } catch (error) {
    if (signal.aborted) throw new Error(`gateway request timed out after ${timeoutMs} ms`);
    const errorCode = networkErrorSchema.safeParse(error).data?.cause.code ?? 'an unknown error';
    throw new Error(`gateway request failed with ${errorCode}`);
  }
}

/**
 * Sends one request, and rejects unless the provider accepted it. Callers log the error, so it has
 * no `cause` and quotes neither the request nor the response, which can echo the request.
 */
export async function sendRequest(
  template: RequestTemplate,
  values: PlaceholderValues,
  timeoutMs: number,
): Promise<void> {
  const { ok, status, body } = await fetchResponse(buildRequest(template, values), timeoutMs);
  if (!ok) throw new Error(`gateway response has status ${status}, expected 2xx`);
  if (template.successPattern && !template.successPattern.test(body)) {
    throw new Error(`gateway response with status ${status} does not match successPattern`);
  }
}
