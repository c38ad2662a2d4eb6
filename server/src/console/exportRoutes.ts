import { Readable } from 'node:stream';
import type { ReadableStream } from 'node:stream/web';

import { makeZip } from 'client-zip';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Pool } from 'pg';

import { countByStatus } from '../contributions/listContributions';
import { ARCHIVE_LICENSE, generateArchiveEntries } from '../exports/archiveExport';
import type { ZipEntry } from '../exports/exportFormat';
import { generateTrainingEntries } from '../exports/trainingExport';
import { formatRecordingCount, renderPage } from './pages';

/** Fastify would answer HEAD by generating the whole file and discarding it. */
const DOWNLOAD_ROUTE_OPTIONS = { exposeHeadRoute: false };

function sendZip(
  reply: FastifyReply,
  name: string,
  entries: AsyncIterable<ZipEntry>,
): FastifyReply {
  const date = new Date().toISOString().slice(0, 10);
  return reply
    .type('application/zip')
    .header('content-disposition', `attachment; filename="yardsong-${name}-${date}.zip"`)
    .send(Readable.fromWeb(makeZip(entries) as ReadableStream<Uint8Array>));
}

export function addExportRoutes(server: FastifyInstance, pool: Pool): void {
  server.get('/exports', async (_request, reply) => {
    const counts = await countByStatus(pool);
    return renderPage(reply, 'exports', { counts, formatRecordingCount, license: ARCHIVE_LICENSE });
  });
  server.get('/exports/training.zip', DOWNLOAD_ROUTE_OPTIONS, (_request, reply) =>
    sendZip(reply, 'training', generateTrainingEntries(pool)),
  );
  server.get('/exports/archive.zip', DOWNLOAD_ROUTE_OPTIONS, (_request, reply) =>
    sendZip(reply, 'archive', generateArchiveEntries(pool)),
  );
}
