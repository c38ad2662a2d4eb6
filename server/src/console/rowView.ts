import { findSpecies } from '../../../mobile/src/species/catalog';
import type { TimeRange } from '../../../mobile/src/types/recording';
import {
  type ContributionStatus,
  getContributionStatus,
  type StoredContribution,
} from '../contributions/contribution';
import type { Analysis } from '../upload/uploadRules';
import { getSpeciesName } from './speciesNames';

export const STATUS_LABELS: Record<ContributionStatus, string> = {
  unreviewed: 'To review',
  approved: 'Approved',
  rejected: 'Rejected',
  selected: 'For archive',
  archived: 'Archived',
};

const DATE_FORMAT = new Intl.DateTimeFormat('en-US', {
  dateStyle: 'medium',
  timeStyle: 'short',
  hourCycle: 'h23',
  timeZone: 'UTC',
});

type MatchView = {
  speciesName: string;
  percent: number;
  seekLinks: { startSec: number; label: string }[];
};

/** A contribution with the text that its row in the list shows. */
type RowView = StoredContribution & {
  status: ContributionStatus;
  statusLabel: string;
  speciesName: string | null;
  scientificName: string | undefined;
  confirmedSpeciesName: string | null;
  recordedAtText: string;
  locationText: string;
  matches: MatchView[];
};

function formatTimeRange({ startSec, endSec }: TimeRange): string {
  return `${Math.floor(startSec)}–${Math.ceil(endSec)} s`;
}

function buildMatchView({ speciesId, score, timeRanges }: Analysis['matches'][number]): MatchView {
  return {
    speciesName: getSpeciesName(speciesId),
    percent: Math.round(score * 100),
    seekLinks: timeRanges.map((range) => ({
      startSec: range.startSec,
      label: formatTimeRange(range),
    })),
  };
}

export function buildRowView(contribution: StoredContribution): RowView {
  const { analysis, confirmedSpeciesId, lat, lon, recordedAt } = contribution;
  const speciesId = contribution.approvedSpeciesId ?? contribution.suggestedSpeciesId;
  const status = getContributionStatus(contribution);
  return {
    ...contribution,
    status,
    statusLabel: STATUS_LABELS[status],
    speciesName: speciesId && getSpeciesName(speciesId),
    scientificName: speciesId ? findSpecies(speciesId)?.scientificName : undefined,
    confirmedSpeciesName: confirmedSpeciesId && getSpeciesName(confirmedSpeciesId),
    recordedAtText: `${DATE_FORMAT.format(recordedAt)} UTC`,
    locationText:
      lat === null || lon === null ? 'Not sent' : `${lat.toFixed(2)}, ${lon.toFixed(2)}`,
    matches: analysis?.matches.map(buildMatchView) ?? [],
  };
}
