import type { z } from 'zod';

import type { CallableName, RequestOf, ResponseOf } from '@/domain/callables';
import { AppError } from '@/domain/errors';
import { getRole, type Role } from '@/domain/staff';

import { findDocument, getRef } from './firestore';
import { getClientAddress } from './ip-address';
import { formatIssues } from './schemas';
import type { BackendServices } from './services';

export interface PublicContext {
  services: BackendServices;
  now: Date;
  ipAddress: string;
}

export interface CallerContext extends PublicContext {
  callerId: string;
  role: Role;
}

/** The parts of a `CallableRequest` that a handler reads. */
export interface Call {
  data: unknown;
  auth?: { uid: string; token: Record<string, unknown> };
  rawRequest: { get(headerName: string): string | undefined };
}

export type CallableHandler<Name extends CallableName> = (
  call: Call,
  services: BackendServices,
  now?: Date,
) => Promise<ResponseOf<Name>>;

interface CallableDefinition<Name extends CallableName, Request, Context> {
  name: Name;
  schema: z.ZodType<Request, RequestOf<Name>>;
  handle(request: Request, context: Context): Promise<ResponseOf<Name>>;
}

function getIpAddress({ rawRequest }: Call): string {
  return getClientAddress(rawRequest.get('x-forwarded-for'));
}

function parseRequest<Request>(schema: z.ZodType<Request>, data: unknown): Request {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  const problems = formatIssues(result.error);
  throw new AppError('invalid_request', problems.join('; '));
}

async function authorizeCaller(
  { auth }: Call,
  roles: Role[],
): Promise<{ callerId: string; role: Role }> {
  if (!auth) throw new AppError('not_signed_in', 'the request has no valid ID token');

  const role = getRole(auth.token);
  if (!roles.includes(role)) {
    throw new AppError(
      'permission_denied',
      `role is "${role}", expected "${roles.join('" or "')}"`,
    );
  }
  // An ID token keeps its role claim for up to an hour after the role is revoked.
  if (role === 'reviewer' && (await findDocument(getRef('revokedReviewers', auth.uid)))) {
    throw new AppError('permission_denied', `reviewer ${auth.uid} is revoked`);
  }
  return { callerId: auth.uid, role };
}

/** Defines a callable that needs no sign-in. */
export function definePublicCallable<Name extends CallableName, Request>({
  schema,
  handle,
}: CallableDefinition<Name, Request, PublicContext>): CallableHandler<Name> {
  return async (call, services, now = new Date()) =>
    handle(parseRequest(schema, call.data), {
      services,
      now,
      ipAddress: getIpAddress(call),
    });
}

/** Defines a callable for signed-in users with one of `roles`. */
export function defineCallable<Name extends CallableName, Request>(
  definition: CallableDefinition<Name, Request, CallerContext> & { roles: Role[] },
): CallableHandler<Name> {
  return async (call, services, now = new Date()) => {
    const caller = await authorizeCaller(call, definition.roles);
    const context = { ...caller, services, now, ipAddress: getIpAddress(call) };
    return definition.handle(parseRequest(definition.schema, call.data), context);
  };
}
