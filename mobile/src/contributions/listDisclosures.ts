import { contributionText } from '../i18n/contributionText';
import { formatDateTime, formatPosition } from '../i18n/format';
import { getPosition } from '../recordings/recordingSummary';
import { findSpecies } from '../species/catalog';
import type { ContributionDetails } from '../types/contribution';

/** Returns one line for each thing that an upload of `details` sends. */
export function listDisclosures(details: ContributionDetails): string[] {
  const { disclosures } = contributionText;
  const { recordedAt, confirmedSpeciesId, contributorName, analysis } = details;
  const position = getPosition(details);
  const speciesName =
    confirmedSpeciesId && (findSpecies(confirmedSpeciesId)?.commonName ?? confirmedSpeciesId);
  return [
    disclosures.audio,
    disclosures.formatDate(formatDateTime(recordedAt)),
    position && disclosures.formatPosition(formatPosition(position)),
    speciesName && disclosures.formatSpecies(speciesName),
    analysis && disclosures.analysis,
    contributorName && disclosures.formatName(contributorName),
    disclosures.installId,
  ].filter((line) => line !== undefined);
}
