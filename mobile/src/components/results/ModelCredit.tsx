import type { ReactNode } from 'react';

import { resultsText } from '../../i18n/resultsText';
import type { Recording } from '../../types/recording';
import { AppText } from '../AppText';

export function ModelCredit({ recording }: { recording: Recording }): ReactNode {
  if (recording.modelVersion === undefined) {
    return null;
  }
  return (
    <AppText testID="analysis.modelVersion" variant="credit" isCentered>
      {resultsText.formatModelCredit(recording.modelVersion)}
    </AppText>
  );
}
