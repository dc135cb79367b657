import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig, normalizePath, transformWithOxc } from 'vite';
import aliases from '../../tools/aliases.js';
import shims from './shimList.cjs';

const here = path => normalizePath(fileURLToPath(new URL(path, import.meta.url)));
const APP_SOURCE = here('../../src/');
const EXTENSIONS = ['.web.js', '.js', '.jsx', '.mjs', '.json'];
const JSX_IN_JS = { '.js': 'jsx' };

const appSource = {
  name: 'app-source',
  enforce: 'pre',
  // The app gets a React Native that answers to the phone's switches. Libraries get the plain one.
  transform(code, id) {
    if (!id.startsWith(APP_SOURCE) || !id.endsWith('.js')) return null;
    const onPhone = code.replace(/from 'react-native'/g, `from '${here('phone/reactNative.jsx')}'`);
    return transformWithOxc(onPhone, id, { lang: 'jsx' });
  },
};

const exactly = ([name, replacement]) => ({ find: new RegExp(`^${name}$`), replacement });

export default defineConfig(({ mode }) => ({
  root: here('.'),
  base: '/preview/',
  appType: 'mpa',
  cacheDir: here('../../node_modules/.cache/preview'),
  logLevel: 'warn',
  plugins: [appSource, react()],
  define: { __DEV__: String(mode === 'development'), global: 'globalThis' },
  resolve: {
    extensions: EXTENSIONS,
    alias: [
      ...Object.entries({
        ...shims,
        '@env': here('phone/env.js'),
        '@push-gateway': here('../stand-ins/pushGateway.js'),
        'react-native': 'react-native-web',
        // Its locale files require the CommonJS build, which must be the same copy.
        moment: here('../../node_modules/moment/moment.js'),
      }).map(exactly),
      ...Object.entries(aliases).map(([find, replacement]) => ({ find, replacement })),
    ],
  },
  optimizeDeps: {
    rolldownOptions: { moduleTypes: JSX_IN_JS, resolve: { extensions: EXTENSIONS } },
  },
  build: {
    chunkSizeWarningLimit: 6000,
    minify: false,
    rolldownOptions: {
      moduleTypes: JSX_IN_JS,
      input: ['index.html', 'app.html', 'doctor.html'].map(here),
    },
  },
}));
