import type { ReactNode } from 'react';

import { useStore } from '../../../mobile/src/hooks/useStore';
import type { PanelProps } from '../previewEnvironment';
import { Section, SettingSelect } from './controls';
import { isDesktopLayout } from './deviceFrame';

const SCREEN_SIZE_LABELS = {
  small: 'Small, 320 × 568',
  phone: 'Phone, 390 × 844',
  tablet: 'Tablet, 1024 × 1366',
};
const TEXT_SIZE_LABELS = { standard: 'Standard', large: 'Large' };

export function DisplaySection({ device }: PanelProps): ReactNode {
  const canResize = useStore(isDesktopLayout);
  return (
    <Section title="Display" hint="The theme follows this computer's light or dark setting.">
      {canResize && (
        <SettingSelect
          device={device}
          name="screenSize"
          label="Device size"
          options={SCREEN_SIZE_LABELS}
        />
      )}
      <SettingSelect device={device} name="textSize" label="Text size" options={TEXT_SIZE_LABELS} />
    </Section>
  );
}
