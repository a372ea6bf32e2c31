import { z } from 'zod';
import { getDatabase } from '../db/connection';
import { definePublicRoute } from './defineRoute';

export const healthRoutes = [
  definePublicRoute({
    method: 'get',
    path: '/health',
    summary: 'Check that the server is ready and reaches its database',
    response: z.object({ status: z.literal('ok') }),
    errors: ['unavailable'],
    handle: async () => {
      await getDatabase().authenticate();
      return { status: 'ok' as const };
    },
  }),
];
