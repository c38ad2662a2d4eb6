import fastifyHttpProxy from '@fastify/http-proxy';
import fastifyStatic from '@fastify/static';
import { fastify } from 'fastify';
import { createRequire } from 'node:module';
import path from 'node:path';

import { PACK_DIRECTORIES } from '../../scripts/samples/installReferencePack';
import { PREVIEW_ROUTES, type PreviewConfig } from '../src/previewConfig';
import type { PreviewModel } from './selectModel';

const CLIPS_DIRECTORY = path.resolve(__dirname, '../clips');
const FONTS_DIRECTORY = path.resolve(__dirname, '../../mobile/assets/fonts');
const ONNX_RUNTIME_DIRECTORY = path.dirname(createRequire(__filename).resolve('onnxruntime-web'));

/** ONNX Runtime's threads need SharedArrayBuffer, which needs a cross-origin isolated page. */
const ISOLATION_HEADERS = {
  'Cross-Origin-Embedder-Policy': 'require-corp',
  'Cross-Origin-Opener-Policy': 'same-origin',
};

export type PreviewServerOptions = Omit<PreviewConfig, 'model'> & {
  port: number;
  metroUrl: string;
  model: PreviewModel;
};

export type PreviewServer = { url: string; stopServer: () => Promise<void> };

/** Serves the built assets and proxies every other request to Metro. */
export async function startPreviewServer(options: PreviewServerOptions): Promise<PreviewServer> {
  const { port, metroUrl, model, referenceSamples, contributionServer } = options;
  const config: PreviewConfig = { model: model.config, referenceSamples, contributionServer };
  const directoriesByRoute = {
    [PREVIEW_ROUTES.clips]: CLIPS_DIRECTORY,
    [PREVIEW_ROUTES.fonts]: FONTS_DIRECTORY,
    [PREVIEW_ROUTES.model]: model.directory,
    [PREVIEW_ROUTES.onnxRuntime]: ONNX_RUNTIME_DIRECTORY,
    [PREVIEW_ROUTES.reference]: PACK_DIRECTORIES.assetDirectory,
  };

  const server = fastify({ forceCloseConnections: true });
  server.addHook('onRequest', (_request, reply, done) => {
    reply.headers(ISOLATION_HEADERS);
    done();
  });
  server.get(PREVIEW_ROUTES.config, () => config);
  for (const [prefix, root] of Object.entries(directoriesByRoute)) {
    await server.register(fastifyStatic, { prefix, root, decorateReply: false });
  }
  await server.register(fastifyHttpProxy, { upstream: metroUrl, websocket: true });
  await server.listen({ host: 'localhost', port });
  return {
    url: `http://localhost:${port}`,
    stopServer: () => server.close(),
  };
}
