import { resultsText } from '../../i18n/resultsText';
import type { Tone } from '../../theme';
import type { ConfidenceLevel, Match, Recording } from '../../types/recording';
import type { BadgeProps } from '../Badge';

const CONFIDENCE_TONES: Record<ConfidenceLevel, Tone> = {
  possible: 'neutral',
  likely: 'tips',
  veryLikely: 'success',
};

export const CONFIRMED_BADGE: BadgeProps = {
  label: resultsText.confirmed,
  tone: 'success',
  icon: 'check-bold',
};

export function getMatchBadge(recording: Recording, { speciesId, confidence }: Match): BadgeProps {
  return speciesId === recording.confirmedSpeciesId
    ? CONFIRMED_BADGE
    : { label: resultsText.confidence[confidence], tone: CONFIDENCE_TONES[confidence] };
}
