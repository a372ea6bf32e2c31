import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { createRoot } from 'react-dom/client';

async function loadApp() {
  // Skia binds to CanvasKit on import, so the app is imported afterwards.
  await Promise.all([
    LoadSkiaWeb({ locateFile: () => canvasKitUrl }),
    ...Array.from(document.fonts, font => font.load()),
  ]);
  const { PreviewApp } = await import('./PreviewApp');
  return <PreviewApp />;
}

/** The workbench loads this page again in a frame of phone width. */
async function loadWorkbench() {
  const { Workbench } = await import('./workbench/Workbench');
  return <Workbench />;
}

const wideWindowQuery = matchMedia('(min-width: 800px)');
wideWindowQuery.addEventListener('change', () => location.reload());

const element = await (wideWindowQuery.matches ? loadWorkbench() : loadApp());
createRoot(document.getElementById('root')!).render(element);
