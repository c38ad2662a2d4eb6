import { useEffect, type ReactNode } from 'react';

import { useRuntime } from '../../context/RuntimeContext';
import { resultsText } from '../../i18n/resultsText';
import { isUnfinished } from '../../recordings/recordingAnalyser';
import { hasConfidentMatch } from '../../recordings/recordingSummary';
import type { Recording } from '../../types/recording';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { IllustratedState } from '../IllustratedState';
import { Spinner } from '../Spinner';
import { Column } from '../Stack';
import { MatchList } from './MatchList';
import { NoConfidentMatch } from './NoConfidentMatch';

/** Shows the state of a recording's analysis, and starts the analysis of a pending recording. */
export function AnalysisOutcome({ recording }: { recording: Recording }): ReactNode {
  const { recordingAnalyser } = useRuntime();
  const { id, status } = recording;

  useEffect(() => {
    if (status === 'pending') {
      void recordingAnalyser.analyseRecording(id);
    }
  }, [id, recordingAnalyser, status]);

  if (isUnfinished(recording)) {
    return (
      <IllustratedState
        testID="analysis.running"
        illustration="analysing"
        title={resultsText.analysing}
        message={resultsText.analysingMessage}
      >
        <Spinner />
      </IllustratedState>
    );
  }
  if (status === 'failed') {
    return (
      <Column testID="analysis.failed">
        <Banner
          tone="error"
          icon="alert-circle-outline"
          title={resultsText.failed}
          message={resultsText.failedMessage}
        >
          <Button
            label={resultsText.reanalyse}
            onPress={() => void recordingAnalyser.analyseRecording(id)}
          />
        </Banner>
        {hasConfidentMatch(recording) && <MatchList recording={recording} />}
      </Column>
    );
  }
  if (!hasConfidentMatch(recording)) {
    return <NoConfidentMatch recording={recording} />;
  }
  return (
    <Column>
      <AppText variant="secondary">{resultsText.matchesHint}</AppText>
      <MatchList recording={recording} />
    </Column>
  );
}
