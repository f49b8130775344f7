import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import express from 'express';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const PREVIEW_DIRECTORY = fileURLToPath(
  new URL('../../.cache/preview', import.meta.url),
);

export const PHONE_VIEWPORT = { width: 390, height: 844 };

export const findChromium = () => {
  const candidates = process.env.PATH.split(path.delimiter).flatMap(directory =>
    CHROMIUM_NAMES.map(name => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath)
    throw new Error(
      'Chromium is not on PATH: install it, or set CHROMIUM_PATH',
    );
  return executablePath;
};

/** Makes a production build of the browser preview. */
export const buildPreview = async () => {
  // Imported here, so that test workers do not load Vite.
  const [{ build }, { viteConfig }] = await Promise.all([
    import('vite'),
    import('../../dev/browser/viteConfig.js'),
  ]);
  await build({
    ...viteConfig,
    build: {
      outDir: PREVIEW_DIRECTORY,
      emptyOutDir: true,
      reportCompressedSize: false,
      chunkSizeWarningLimit: 4000,
    },
  });
};

/** The `createPageHandler` of a test server that serves the built preview. */
export const createPreviewHandler = () => express.static(PREVIEW_DIRECTORY);
