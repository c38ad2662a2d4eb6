import { useState, type ReactNode } from 'react';

import { useRuntime } from '../../context/RuntimeContext';
import { canContribute } from '../../contributions/contributionRules';
import { useStoreSelector } from '../../hooks/useStore';
import { contributionText } from '../../i18n/contributionText';
import { settingsText } from '../../i18n/settingsText';
import { isUnfinished } from '../../recordings/recordingAnalyser';
import type { Recording } from '../../types/recording';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { ConsentSheet } from './ConsentSheet';
import { ContributionStatus } from './ContributionStatus';

/** Offers to send a recording, or shows the state of its contribution. */
export function ContributeControl({ recording }: { recording: Recording }): ReactNode {
  const { contributionRepository } = useRuntime();
  const contribution = useStoreSelector(contributionRepository, ({ contributions }) =>
    contributions.find(({ recordingId }) => recordingId === recording.id),
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (!canContribute(recording)) {
    return <AppText variant="secondary">{contributionText.importNotAllowed}</AppText>;
  }
  if (contribution) {
    return (
      <Card>
        <AppText variant="rowTitle">{settingsText.training}</AppText>
        <ContributionStatus contribution={contribution} />
      </Card>
    );
  }
  return (
    <>
      <Button
        testID="recordingDetail.contribute"
        variant="outline"
        icon="cloud-upload-outline"
        label={contributionText.send}
        // The analysis decides whether the sheet warns about speech.
        disabled={isUnfinished(recording)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ConsentSheet recording={recording} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
