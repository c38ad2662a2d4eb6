import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import { z } from 'zod';

import { ALL_SPECIES } from '../../../mobile/src/species/catalog';
import { CONTRIBUTION_STATUSES } from '../contributions/contribution';
import {
  type ContributionPage,
  type ContributionQuery,
  countByStatus,
  listContributions,
  type StatusCounts,
} from '../contributions/listContributions';
import { formatListQuery, type ListQuery, parseListQuery } from './listQuery';
import { renderPage } from './pages';
import { buildRowView, STATUS_LABELS } from './rowView';
import { findSpeciesByName } from './speciesNames';

const EMPTY_PAGE: ContributionPage = { contributions: [], hasNewer: false, hasOlder: false };

type StatusTile = { label: string; count: string; url: string; isCurrent: boolean };

/** Returns null when `search` is neither an id nor a species. */
function parseSearch(search: string | undefined): ContributionQuery | null {
  if (!search) {
    return {};
  }
  if (z.guid().safeParse(search).success) {
    return { uuid: search };
  }
  const species = findSpeciesByName(search);
  return species ? { speciesId: species.id } : null;
}

/** Returns the URL of the first page of `query`, with `overrides` applied. */
function buildListUrl(query: ListQuery, overrides: ListQuery): string {
  const firstPageQuery = { ...query, before: undefined, after: undefined };
  return `/console${formatListQuery({ ...firstPageQuery, ...overrides })}`;
}

function buildStatusTiles(query: ListQuery, counts: StatusCounts): StatusTile[] {
  return [undefined, ...CONTRIBUTION_STATUSES].map((status) => ({
    label: status ? STATUS_LABELS[status] : 'All',
    count: counts[status ?? 'all'].toLocaleString('en-US'),
    url: buildListUrl(query, { status }),
    isCurrent: status === query.status,
  }));
}

export function addListRoute(server: FastifyInstance, pool: Pool): void {
  server.get('/', async (request, reply) => {
    const query = parseListQuery(request.query);
    const { status, consent, speech, before, after } = query;
    const filter = { status, archiveConsent: consent, hasSpeech: speech, before, after };
    const searchFilter = parseSearch(query.search);
    const [counts, page] = await Promise.all([
      countByStatus(pool),
      searchFilter ? listContributions(pool, { ...filter, ...searchFilter }) : EMPTY_PAGE,
    ]);
    const rows = page.contributions.map(buildRowView);
    // Reviewing the last rows of a later page leaves its cursor with nothing to show.
    if (rows.length === 0 && (before ?? after) !== undefined) {
      return reply.redirect(buildListUrl(query, {}), 303);
    }
    return renderPage(reply, 'recordings', {
      query,
      queryString: formatListQuery(query),
      isSearchValid: searchFilter !== null,
      totalCount: counts.all,
      tiles: buildStatusTiles(query, counts),
      rows,
      allSpecies: ALL_SPECIES,
      newerUrl: page.hasNewer && buildListUrl(query, { after: rows.at(0)?.serialNumber }),
      olderUrl: page.hasOlder && buildListUrl(query, { before: rows.at(-1)?.serialNumber }),
    });
  });
}
