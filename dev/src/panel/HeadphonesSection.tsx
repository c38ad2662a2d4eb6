import type { ReactNode } from 'react';

import type { PanelProps } from '../previewEnvironment';
import { Section, SettingSelect } from './controls';

const OUTPUT_ROUTE_LABELS = {
  loudspeaker: 'Loudspeaker',
  headset: 'Wired headphones',
  bluetooth: 'Bluetooth device',
};

export function HeadphonesSection({ device }: PanelProps): ReactNode {
  return (
    <Section
      title="Headphones"
      hint="Bird-Safe mode plays sound only on headphones. Choose Wired headphones to hear recordings on this computer."
    >
      <SettingSelect
        device={device}
        name="outputRoute"
        label="Sound output"
        options={OUTPUT_ROUTE_LABELS}
      />
    </Section>
  );
}
