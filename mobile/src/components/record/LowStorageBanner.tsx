import type { ReactNode } from 'react';

import { recordText } from '../../i18n/recordText';
import { Banner } from '../Banner';

export function LowStorageBanner(): ReactNode {
  return (
    <Banner
      tone="warning"
      icon="harddisk"
      title={recordText.lowStorage}
      message={recordText.lowStorageMessage}
    />
  );
}
