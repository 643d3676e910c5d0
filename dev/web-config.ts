import react from '@vitejs/plugin-react';
import express from 'express';
import type { InlineConfig, PreviewServer, ViteDevServer } from 'vite';
import type { Backend } from './backend.ts';
import { LOOPBACK } from './loopback.ts';

const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** How Vite turns the React Native app into a page. Its one mapping is to react-native-web. */
export function webConfig(mode: 'development' | 'production'): InlineConfig {
  return {
    configFile: false,
    root: `${import.meta.dirname}/web`,
    mode,
    logLevel: 'error',
    plugins: [react()],
    define: { global: 'globalThis', __DEV__: String(mode === 'development') },
    resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
    optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
    build: {
      outDir: `${import.meta.dirname}/../build/web`,
      emptyOutDir: true,
      reportCompressedSize: false,
    },
  };
}

/** Serves the page with the API under /api and the stand-ins' controls under /dev. */
export function servingConfig(
  { url, controls }: Pick<Backend, 'url' | 'controls'>,
  port: number,
): InlineConfig {
  const mountControls = ({ middlewares }: ViteDevServer | PreviewServer): void => {
    middlewares.use('/dev', express().use(controls));
  };
  const serving = {
    host: LOOPBACK,
    port,
    strictPort: true,
    proxy: { '/api/': { target: url, rewrite: (path: string) => path.slice('/api'.length) } },
  };
  return {
    server: serving,
    preview: serving,
    plugins: [
      {
        name: 'stand-in-controls',
        configureServer: mountControls,
        configurePreviewServer: mountControls,
      },
    ],
  };
}
