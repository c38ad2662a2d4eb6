import { useState, type ReactNode } from 'react';

import { useRecordAgain } from '../../hooks/useRecordAgain';
import { commonText } from '../../i18n/commonText';
import { resultsText } from '../../i18n/resultsText';
import type { Recording } from '../../types/recording';
import { Button } from '../Button';
import { IllustratedState } from '../IllustratedState';
import { Column } from '../Stack';
import { TipsBox } from '../TipsBox';
import { MatchList } from './MatchList';

export function NoConfidentMatch({ recording }: { recording: Recording }): ReactNode {
  const recordAgain = useRecordAgain();
  const [isExpanded, setIsExpanded] = useState(false);
  const { noMatchReason, matches } = recording;
  return (
    <Column gap="lg" testID="analysis.noMatch">
      <IllustratedState
        illustration="noMatch"
        title={resultsText.noMatch}
        message={
          noMatchReason ? resultsText.noMatchReasons[noMatchReason] : resultsText.noMatchMessage
        }
        action={{
          label: commonText.tryAgain,
          icon: 'microphone',
          onPress: recordAgain,
        }}
      />
      <TipsBox title={resultsText.tipsTitle} tips={resultsText.tips} />
      {matches.length > 0 && (
        <Button
          variant="text"
          aria-expanded={isExpanded}
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={isExpanded ? resultsText.hideGuesses : resultsText.showGuesses}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {isExpanded && <MatchList recording={recording} />}
    </Column>
  );
}
