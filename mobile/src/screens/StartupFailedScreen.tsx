import type { ReactNode } from 'react';

import { IllustratedState } from '../components/IllustratedState';
import { Page } from '../components/Page';
import { commonText } from '../i18n/commonText';
import { UnsupportedStorageFormatError } from '../storage/storageFormat';

type StartupFailedScreenProps = { error: unknown; onRetry: () => void };

export function StartupFailedScreen({ error, onRetry }: StartupFailedScreenProps): ReactNode {
  return (
    <Page testID="startupFailed.screen">
      <IllustratedState
        illustration="error"
        title={commonText.startupFailedTitle}
        message={
          error instanceof UnsupportedStorageFormatError
            ? commonText.updateRequiredMessage
            : commonText.startupFailedMessage
        }
        action={{ label: commonText.tryAgain, onPress: onRetry }}
      />
    </Page>
  );
}
