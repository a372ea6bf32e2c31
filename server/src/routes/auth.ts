import {
  createSessionSchema,
  requestCodeSchema,
  sessionSchema,
} from '@foldline/contract';
import { createSession, deleteSession } from '../services/auth/sessions';
import { sendSignInCode } from '../services/auth/signInCodes';
import { definePublicRoute, defineRoute } from './defineRoute';

export const authRoutes = [
  definePublicRoute({
    method: 'post',
    path: '/auth/code',
    summary: 'Mail a sign-in code',
    body: requestCodeSchema,
    errors: ['rate_limited', 'unavailable'],
    handle: ({ context, body, clientAddress }) =>
      sendSignInCode(context, { ...body, clientAddress }),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/session',
    summary: 'Exchange a sign-in code for a session token',
    body: createSessionSchema,
    response: sessionSchema,
    errors: ['invalid_code', 'rate_limited'],
    handle: ({ context, body, clientAddress }) =>
      createSession(context, { ...body, clientAddress }),
  }),
  defineRoute({
    method: 'delete',
    path: '/auth/session',
    summary: 'Sign out',
    handle: ({ token }) => deleteSession(token),
  }),
];
