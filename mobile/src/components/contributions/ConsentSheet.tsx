import { useState, type ReactNode } from 'react';

import { useRuntime } from '../../context/RuntimeContext';
import { buildContributionDetails } from '../../contributions/contributionRules';
import { listDisclosures } from '../../contributions/listDisclosures';
import { useRunAction } from '../../hooks/useRunAction';
import { useStore } from '../../hooks/useStore';
import { commonText } from '../../i18n/commonText';
import { contributionText } from '../../i18n/contributionText';
import type { Recording } from '../../types/recording';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { TipsBox } from '../TipsBox';
import { ArchiveConsentCheckbox } from './ArchiveConsentCheckbox';

type ConsentSheetProps = { recording: Recording; onClose: () => void };

export function ConsentSheet({ recording, onClose }: ConsentSheetProps): ReactNode {
  const { settingsStore, uploadQueue } = useRuntime();
  const details = buildContributionDetails(recording, useStore(settingsStore));
  const runAction = useRunAction();
  const [archiveConsent, setArchiveConsent] = useState(false);
  const { hasSpeech } = recording;

  function sendRecording(): void {
    onClose();
    runAction(() => uploadQueue.queueContribution(recording, archiveConsent));
  }

  return (
    <BottomSheet testID="consent.sheet" title={contributionText.send} onClose={onClose}>
      <AppText>{contributionText.consentIntroduction}</AppText>
      {hasSpeech !== false && (
        <Banner
          tone="warning"
          icon="account-voice"
          title={hasSpeech ? contributionText.speechWarning : contributionText.uncheckedWarning}
          message={contributionText.speechWarningMessage}
        />
      )}
      <TipsBox title={contributionText.disclosureTitle} tips={listDisclosures(details)} />
      <ArchiveConsentCheckbox isChecked={archiveConsent} onChange={setArchiveConsent} />
      <Button
        testID="consent.send"
        label={contributionText.consentConfirm}
        onPress={sendRecording}
      />
      <Button variant="text" label={commonText.cancel} onPress={onClose} />
    </BottomSheet>
  );
}
