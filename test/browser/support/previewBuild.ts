import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { preview } from 'vite';
import { ROOT_DIRECTORY } from '../../../dev/server/paths';
import {
  createApiProxy,
  VITE_CONFIG_FILE,
} from '../../../dev/server/previewConfig';

/** Tests use "development", in which React reports misuse to the console. */
type BuildMode = 'development' | 'production';

function getOutputDirectory(mode: BuildMode): string {
  return path.join(ROOT_DIRECTORY, 'dev/preview/dist', mode);
}

/** In its own process, because tsx alters the helpers that Vite inlines. */
export function buildPreview(mode: BuildMode): void {
  execFileSync(
    'npx',
    [
      'vite',
      'build',
      `--config=${VITE_CONFIG_FILE}`,
      `--mode=${mode}`,
      `--outDir=${getOutputDirectory(mode)}`,
    ],
    {
      env: { ...process.env, NODE_ENV: mode },
      stdio: 'inherit',
    },
  );
}

export async function servePreview(mode: BuildMode, apiUrl: string) {
  const server = await preview({
    configFile: false,
    build: { outDir: getOutputDirectory(mode) },
    preview: { host: '127.0.0.1', port: 0, proxy: createApiProxy(apiUrl) },
  });
  return { url: server.resolvedUrls!.local[0]!, close: () => server.close() };
}
