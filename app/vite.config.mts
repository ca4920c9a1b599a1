import {createRequire} from 'node:module';
import {defineConfig} from 'vite';
import {VitePWA} from 'vite-plugin-pwa';
import reactNativeWeb from 'vite-plugin-react-native-web';

const require = createRequire(import.meta.url);
const svgChart = '@wuba/react-native-echarts/svgChart';

export default defineConfig({
  plugins: [
    reactNativeWeb(),
    // React Native Elements doesn't declare `sideEffects`, so all of it would be shipped.
    {
      name: 'drop-unused-elements',
      apply: 'build',
      transform: {
        filter: {id: /@rneui[\\/]/},
        handler: () => ({moduleSideEffects: false}),
      },
    },
    // Keeps the whole app in the browser, so that it opens with no signal.
    VitePWA({
      injectRegister: 'script-defer',
      manifest: {
        name: 'Steelyard',
        short_name: 'Steelyard',
        theme_color: '#1976d2',
        icons: [
          {src: '/icon-192.png', sizes: '192x192'},
          {src: '/icon-512.png', sizes: '512x512'},
          {
            src: '/icon-maskable-512.png',
            sizes: '512x512',
            purpose: 'maskable',
          },
        ],
      },
      workbox: {
        clientsClaim: true,
        globPatterns: ['**/*.{js,css,html,ttf,png}'],
        navigateFallbackDenylist: [/^\/api\//],
      },
    }),
  ],
  resolve: {
    alias: {
      ...require('./bundling/aliases.js'),
      // Its `exports` name the phone's file, so the twin beside it would be missed.
      [svgChart]: require.resolve(svgChart).replace(/\.js$/, '.web.js'),
    },
  },
  build: {
    outDir: 'build/web',
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 1500,
    reportCompressedSize: false,
    // React Native libraries say "use client", which means nothing here.
    rolldownOptions: {checks: {moduleLevelDirective: false}},
  },
  server: {
    proxy: {'/api': process.env.STEELYARD_SERVER ?? 'http://127.0.0.1:4870'},
  },
});
