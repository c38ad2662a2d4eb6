import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import type { FastifyInstance } from 'fastify';

const ASSET_DIRECTORIES = [
  path.join(__dirname, 'assets'),
  path.join(__dirname, '../../../mobile/assets/fonts'),
];

const CONTENT_TYPES: Record<string, string | undefined> = {
  '.css': 'text/css; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.svg': 'image/svg+xml',
  '.ttf': 'font/ttf',
};

/** Serves the console's few static files from memory. They need no session. */
export async function addAssetRoutes(server: FastifyInstance): Promise<void> {
  for (const directory of ASSET_DIRECTORIES) {
    for (const fileName of await readdir(directory)) {
      const contentType = CONTENT_TYPES[path.extname(fileName)];
      if (contentType) {
        const content = await readFile(path.join(directory, fileName));
        server.get(`/assets/${fileName}`, (_request, reply) =>
          reply.type(contentType).header('cache-control', 'max-age=300').send(content),
        );
      }
    }
  }
}
