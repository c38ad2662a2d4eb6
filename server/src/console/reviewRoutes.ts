import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Pool } from 'pg';
import { z } from 'zod';

import {
  approveContributions,
  type ArchiveNumberResult,
  deselectForArchive,
  rejectContributions,
  type ReviewTarget,
  selectForArchive,
  setArchiveNumber,
} from '../contributions/reviewRepository';
import { HttpError } from '../httpError';
import { formatListQuery, parseListQuery } from './listQuery';
import { formatRecordingCount, parseInput, redirectWithNotice } from './pages';
import { findSpeciesByName } from './speciesNames';

const ARCHIVE_NUMBER_PATTERN = /^(?:XC)? ?([1-9]\d{0,8})$/i;

/** A row's form sends one id, and the bulk form sends one for each ticked row. */
const reviewFormSchema = z.object({
  action: z.enum(['approve', 'reject', 'select', 'deselect']),
  ids: z.preprocess((value) => [value ?? []].flat(), z.array(z.guid()).max(1000)),
  species: z.string().trim().default(''),
  isSpeechAccepted: z.stringbool().default(false),
});

const archiveNumberFormSchema = z.object({ id: z.guid(), archiveNumber: z.string().trim() });

type ReviewForm = z.infer<typeof reviewFormSchema>;

type ReviewAction = {
  /** Returns the number of contributions that changed. */
  applyAction: (pool: Pool, target: ReviewTarget, form: ReviewForm) => Promise<number>;
  resultText: string;
  skipReason: string;
};

function parseSpeciesId(name: string): string | undefined {
  const species = findSpeciesByName(name);
  if (name !== '' && !species) {
    throw new HttpError(400, `No species is called "${name}". Go back and pick one from the list.`);
  }
  return species?.id;
}

const REVIEW_ACTIONS: Record<ReviewForm['action'], ReviewAction> = {
  approve: {
    applyAction: (pool, target, form) =>
      approveContributions(pool, target, parseSpeciesId(form.species)),
    resultText: 'approved',
    skipReason: 'approval needs a species',
  },
  reject: {
    applyAction: rejectContributions,
    resultText: 'rejected',
    skipReason: 'already deleted',
  },
  select: {
    applyAction: (pool, target, form) => selectForArchive(pool, target, form.isSpeechAccepted),
    resultText: 'chosen for the archive',
    skipReason: 'not approved, no consent, speech to check, or already chosen',
  },
  deselect: {
    applyAction: deselectForArchive,
    resultText: 'removed from the archive batch',
    skipReason: 'not in the batch',
  },
};

const ARCHIVE_NUMBER_ERRORS: Record<Exclude<ArchiveNumberResult, 'stored'>, string> = {
  duplicate: 'Another recording already has this archive number.',
  notSelected: 'This recording is not chosen for the archive.',
};

/** Forms post with the list's query string, so that the same page is shown afterwards. */
function getReturnUrl(request: FastifyRequest, ids: string[]): string {
  const fragment = ids.length === 1 ? `#recording-${ids[0]}` : '';
  return `/console${formatListQuery(parseListQuery(request.query))}${fragment}`;
}

function formatReviewNotice({ action, ids }: ReviewForm, changedCount: number): string {
  if (ids.length === 0) {
    return 'Tick at least one recording first.';
  }
  const { resultText, skipReason } = REVIEW_ACTIONS[action];
  const result = `${formatRecordingCount(changedCount)} ${resultText}.`;
  const skippedCount = ids.length - changedCount;
  return skippedCount === 0 ? result : `${result} ${skippedCount} skipped: ${skipReason}.`;
}

export function addReviewRoutes(server: FastifyInstance, pool: Pool): void {
  server.post('/reviews', async (request, reply) => {
    const form = parseInput(reviewFormSchema, request.body);
    const returnUrl = getReturnUrl(request, form.ids);
    const target = { ids: form.ids, username: request.username };
    const changedCount = await REVIEW_ACTIONS[form.action].applyAction(pool, target, form);
    return redirectWithNotice(reply, returnUrl, formatReviewNotice(form, changedCount));
  });

  server.post('/archive-numbers', async (request, reply) => {
    const form = parseInput(archiveNumberFormSchema, request.body);
    const returnUrl = getReturnUrl(request, [form.id]);
    const digits = ARCHIVE_NUMBER_PATTERN.exec(form.archiveNumber)?.[1];
    if (!digits) {
      throw new HttpError(400, 'An archive number looks like XC123456.');
    }
    const result = await setArchiveNumber(pool, form.id, `XC${digits}`);
    if (result !== 'stored') {
      throw new HttpError(409, ARCHIVE_NUMBER_ERRORS[result]);
    }
    return redirectWithNotice(reply, returnUrl, `Saved XC${digits}. It won't be in another batch.`);
  });
}
