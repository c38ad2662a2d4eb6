import { fastifyMultipart } from '@fastify/multipart';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Pool } from 'pg';

import { insertContribution } from '../contributions/contributionRepository';
import { HttpError } from '../httpError';
import { createRateLimiter, getClientKey } from '../rateLimit';
import {
  AUDIO_TOO_LARGE_MESSAGE,
  MAX_AUDIO_BYTES,
  NOT_MULTIPART_MESSAGE,
  parseUpload,
  type UploadPart,
} from './uploadRules';

/** A request that declares more than this is refused before its body is read. */
const MAX_REQUEST_BYTES = 2 * MAX_AUDIO_BYTES;
/** The parser truncates a part at these sizes, which `parseUpload` then refuses by name. */
const MULTIPART_LIMITS = { fileSize: MAX_AUDIO_BYTES + 1, fieldSize: 200_000, files: 2, parts: 30 };

type UploadRouteOptions = { pool: Pool; uploadLimitPerHour: number };

async function readMultipartBody(request: FastifyRequest): Promise<UploadPart[]> {
  if (!request.isMultipart()) {
    throw new HttpError(415, NOT_MULTIPART_MESSAGE);
  }
  if (Number(request.headers['content-length']) > MAX_REQUEST_BYTES) {
    throw new HttpError(413, AUDIO_TOO_LARGE_MESSAGE);
  }
  const parts: UploadPart[] = [];
  try {
    for await (const part of request.parts()) {
      if (part.type === 'file') {
        parts.push([part.fieldname, await part.toBuffer()]);
      } else {
        // The plugin has already parsed a field whose Content-Type is application/json.
        const text = typeof part.value === 'string' ? part.value : JSON.stringify(part.value);
        parts.push([part.fieldname, text]);
      }
    }
  } catch (cause) {
    throw new HttpError(400, `The multipart body is invalid: ${(cause as Error).message}`, {
      cause,
    });
  }
  return parts;
}

export async function registerUploadRoute(
  server: FastifyInstance,
  { pool, uploadLimitPerHour }: UploadRouteOptions,
): Promise<void> {
  const limiter = createRateLimiter(pool, {
    name: 'upload',
    maxCount: uploadLimitPerHour,
    windowSec: 3600,
  });
  await server.register(fastifyMultipart, { limits: MULTIPART_LIMITS, throwFileSizeLimit: false });

  server.post('/contributions', async (request, reply) => {
    const retryAfterSec = await limiter.countEvent(getClientKey(request));
    if (retryAfterSec !== null) {
      reply.header('retry-after', retryAfterSec);
      throw new HttpError(429, `The limit is ${uploadLimitPerHour} uploads an hour per address`);
    }
    const upload = parseUpload(await readMultipartBody(request));
    await insertContribution(pool, upload);
    return reply.code(201).send({ id: upload.fields.id });
  });
}
