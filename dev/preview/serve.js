import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { build, createServer } from 'vite';
import { freePort } from '../server/freePort.js';

const configFile = fileURLToPath(new URL('vite.config.js', import.meta.url));

// The API's content policy would stop the pages from loading their scripts and frames.
const PAGE_ROUTE = { config: { hasOwnPolicy: true }, schema: { hide: true } };

/** A dev area that serves the preview from source, and reloads it as the source changes. */
export async function livePreview() {
  const hmr = { host: '127.0.0.1', port: await freePort() };
  const vite = await createServer({ configFile, server: { middlewareMode: true, hmr } });
  return {
    plugin(app) {
      app.get('/', PAGE_ROUTE, (request, reply) => reply.redirect('/preview/'));
      app.get('/preview/*', PAGE_ROUTE, (request, reply) => {
        reply.hijack();
        vite.middlewares(request.raw, reply.raw);
      });
      app.addHook('preClose', () => vite.close());
    },
  };
}

export function buildPreview(outDir) {
  // Vite leaves "development" here once it has loaded a module, and would build React's slow checks in.
  process.env.NODE_ENV = 'production';
  return build({ configFile, build: { outDir, emptyOutDir: true } });
}

/** A dev area that serves what `buildPreview` made. */
export const builtPreview = root => ({
  async plugin(app) {
    await app.register(fastifyStatic, { root, serve: false });
    app.get('/preview/*', PAGE_ROUTE, (request, reply) =>
      reply.sendFile(request.params['*'] || 'index.html'),
    );
  },
});
