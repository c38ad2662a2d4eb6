import type { ReactNode } from 'react';

import { useRuntime } from '../../context/RuntimeContext';
import { canChangeConsent } from '../../contributions/contributionRules';
import { useRecording } from '../../hooks/useRecording';
import { useRunAction } from '../../hooks/useRunAction';
import { contributionText } from '../../i18n/contributionText';
import { formatDate, formatTime } from '../../i18n/format';
import type { Tone } from '../../theme';
import type { Contribution, ContributionState } from '../../types/contribution';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { Column } from '../Stack';
import { ArchiveConsentCheckbox } from './ArchiveConsentCheckbox';

const STATE_TONES: Record<ContributionState, Tone> = {
  queued: 'warning',
  uploading: 'tips',
  sent: 'success',
  failed: 'error',
};

function describeProgress({ state, sentAt, nextAttemptAt }: Contribution): string | undefined {
  if (sentAt !== undefined) {
    return contributionText.formatSent(formatDate(sentAt));
  }
  if (state !== 'queued') {
    return undefined;
  }
  return nextAttemptAt === undefined
    ? contributionText.queuedMessage
    : contributionText.formatNextAttempt(formatTime(nextAttemptAt));
}

export function ContributionStatus({ contribution }: { contribution: Contribution }): ReactNode {
  const { uploadQueue } = useRuntime();
  const runAction = useRunAction();
  const { id, recordingId, state, archiveConsent, lastError } = contribution;
  const isSentAndDeleted = useRecording(recordingId) === undefined && state === 'sent';
  const progress = describeProgress(contribution);
  return (
    <Column testID={`contribution.${state}`}>
      <Badge
        tone={STATE_TONES[state]}
        label={isSentAndDeleted ? contributionText.sentAndDeleted : contributionText.states[state]}
      />
      {lastError !== undefined && (
        <AppText variant="secondary" color="error">
          {lastError}
        </AppText>
      )}
      {progress !== undefined && <AppText variant="secondary">{progress}</AppText>}
      {canChangeConsent(contribution) ? (
        <ArchiveConsentCheckbox
          isChecked={archiveConsent}
          onChange={(isChecked) => runAction(() => uploadQueue.setArchiveConsent(id, isChecked))}
        />
      ) : (
        <AppText variant="secondary">
          {archiveConsent ? contributionText.archiveAllowed : contributionText.archiveRefused}
        </AppText>
      )}
      {state === 'failed' && (
        <Button
          variant="tonal"
          icon="refresh"
          label={contributionText.retry}
          onPress={() => runAction(() => uploadQueue.retryContribution(id))}
        />
      )}
    </Column>
  );
}
