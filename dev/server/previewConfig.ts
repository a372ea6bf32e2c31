import path from 'node:path';

export const VITE_CONFIG_FILE = path.join(
  __dirname,
  '../preview/vite.config.mts',
);

/** Serves the API under /api, on the preview's own origin. */
export function createApiProxy(apiUrl: string) {
  return {
    '/api/': {
      target: apiUrl,
      rewrite: (url: string) => url.slice('/api'.length),
    },
  };
}
