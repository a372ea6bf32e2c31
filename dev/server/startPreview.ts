import { createServer } from 'vite';
import { createApiProxy, VITE_CONFIG_FILE } from './previewConfig';
import { createDevRoutes } from './devRoutes';
import type { Mailbox } from './Mailbox';

export const PREVIEW_PORT = 5173;

export async function startPreview(apiUrl: string, mailbox: Mailbox) {
  const preview = await createServer({
    configFile: VITE_CONFIG_FILE,
    server: {
      host: '127.0.0.1',
      port: PREVIEW_PORT,
      strictPort: true,
      proxy: createApiProxy(apiUrl),
      warmup: { clientFiles: ['./PreviewApp.tsx'] },
    },
    plugins: [
      {
        name: 'dev-routes',
        configureServer: ({ middlewares }) =>
          void middlewares.use('/dev', createDevRoutes(apiUrl, mailbox)),
      },
    ],
  });
  return preview.listen();
}
