import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import { z } from 'zod';

import {
  deleteInstallContributions,
  getInstallSummary,
} from '../contributions/contributionRepository';
import { formatRecordingCount, parseInput, redirectWithNotice, renderPage } from './pages';

const lookupQuerySchema = z.object({ installId: z.string().trim().default('') });
const deletionFormSchema = z.object({ installId: z.guid(), isConfirmed: z.literal('true') });

export function addDeletionRoutes(server: FastifyInstance, pool: Pool): void {
  server.get('/deletion', async (request, reply) => {
    const { installId } = parseInput(lookupQuerySchema, request.query);
    const isValid = z.guid().safeParse(installId).success;
    const summary = isValid ? await getInstallSummary(pool, installId) : null;
    return renderPage(reply, 'deletion', { installId, summary, formatRecordingCount });
  });

  server.post('/deletion', async (request, reply) => {
    const { installId } = parseInput(deletionFormSchema, request.body);
    const deletedCount = await deleteInstallContributions(pool, installId);
    request.log.info({ username: request.username, deletedCount }, 'Deleted one installId');
    const notice = `${formatRecordingCount(deletedCount)} deleted.`;
    return redirectWithNotice(reply, '/console/deletion', notice);
  });
}
