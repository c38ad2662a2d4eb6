import type { ReactNode } from 'react';

import { recordingText } from '../../i18n/recordingText';
import { IllustratedState } from '../IllustratedState';
import { Page } from '../Page';

export function DeletedRecordingPage(): ReactNode {
  return (
    <Page testID="deletedRecording.screen">
      <IllustratedState
        illustration="emptyLibrary"
        title={recordingText.deleted}
        message={recordingText.deletedMessage}
      />
    </Page>
  );
}
