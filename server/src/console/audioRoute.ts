import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import parseRange from 'range-parser';
import { z } from 'zod';

import { AUDIO_MIME_TYPES } from '../../../mobile/src/audio/audioFormat';
import { findAudio } from '../contributions/contributionRepository';
import { HttpError } from '../httpError';
import { parseInput } from './pages';

const UNSATISFIABLE_RANGE = -1;
const MALFORMED_RANGE = -2;

const paramsSchema = z.object({ id: z.guid() });

export function addAudioRoute(server: FastifyInstance, pool: Pool): void {
  server.get('/audio/:id', async (request, reply) => {
    const audio = await findAudio(pool, parseInput(paramsSchema, request.params).id);
    if (!audio) {
      throw new HttpError(404, 'This recording no longer exists.');
    }
    const { content, format } = audio;
    const ranges = parseRange(content.length, request.headers.range ?? '', { combine: true });
    if (ranges === UNSATISFIABLE_RANGE) {
      return reply.code(416).header('content-range', `bytes */${content.length}`).send();
    }
    reply.type(AUDIO_MIME_TYPES[format]).header('accept-ranges', 'bytes');
    if (ranges === MALFORMED_RANGE || ranges.type !== 'bytes' || ranges.length > 1) {
      return reply.send(content);
    }
    const [{ start, end }] = ranges;
    reply.code(206).header('content-range', `bytes ${start}-${end}/${content.length}`);
    return reply.send(content.subarray(start, end + 1));
  });
}
