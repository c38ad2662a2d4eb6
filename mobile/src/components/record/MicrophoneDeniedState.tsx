import type { ReactNode } from 'react';

import { useOpenSystemSettings } from '../../hooks/useOpenSystemSettings';
import { commonText } from '../../i18n/commonText';
import { recordText } from '../../i18n/recordText';
import { IllustratedState } from '../IllustratedState';

export function MicrophoneDeniedState(): ReactNode {
  const openSystemSettings = useOpenSystemSettings();
  return (
    <IllustratedState
      illustration="microphoneDenied"
      title={recordText.microphoneDenied}
      message={recordText.microphoneDeniedMessage}
      action={{ label: commonText.openSettings, onPress: openSystemSettings }}
    />
  );
}
