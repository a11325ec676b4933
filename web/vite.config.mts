import { createRequire } from 'node:module';
import path from 'node:path';
import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { rnw } from 'vite-plugin-rnw';
import type * as Deployment from '../scripts/deployment.js';

const { root, layerAliases, readDeployment } = createRequire(import.meta.url)(
  '../scripts/deployment.js',
) as typeof Deployment;

const local = {
  host: '127.0.0.1',
  strictPort: true,
  // When its connection drops, Firestore's transport tests the network with an image from Google.
  headers: {
    'Content-Security-Policy': "img-src 'self' data: blob: http://127.0.0.1:*",
  },
};

export default defineConfig({
  resolve: {
    alias: {
      ...readDeployment().aliases,
      ...layerAliases,
      'react-native-linear-gradient': path.join(root, 'web/LinearGradient.tsx'),
    },
  },
  plugins: [
    rnw({
      // Babel is slow, so it sees only the files that can hold worklets.
      babel: file => ({
        plugins: /reanimated|worklets|gesture-handler|planning/.test(file)
          ? ['react-native-worklets/plugin']
          : [],
      }),
    }),
    VitePWA({
      injectRegister: 'script-defer',
      // Every chunk is stored, so that a reload or a first scan works with no signal.
      workbox: {
        globPatterns: ['**/*.{js,css,html,ttf,woff2,svg,png,wasm}'],
        maximumFileSizeToCacheInBytes: 8e6,
        clientsClaim: true,
        sourcemap: false,
      },
      manifest: {
        name: 'Wrenchwell',
        short_name: 'Wrenchwell',
        description: 'Maintenance management for plants, hospitals and fleets',
        theme_color: '#020617',
        background_color: '#2563eb',
        icons: [192, 512].map(side => ({
          src: `/icon-${side}.png`,
          sizes: `${side}x${side}`,
          type: 'image/png',
          purpose: 'any maskable',
        })),
      },
    }),
  ],
  server: local,
  preview: local,
  build: {
    // The default, "assets", is one of the app's own addresses.
    assetsDir: 'static',
    chunkSizeWarningLimit: 4000,
    reportCompressedSize: false,
    rollupOptions: {
      onwarn(warning, warn) {
        // The plugin papers over missing exports, which then fail only when they are called.
        if (warning.code === 'SHIMMED_EXPORT') throw new Error(warning.message);
        if (
          !['MODULE_LEVEL_DIRECTIVE', 'SOURCEMAP_ERROR'].includes(
            warning.code ?? '',
          )
        )
          warn(warning);
      },
    },
  },
});
