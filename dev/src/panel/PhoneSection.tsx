import type { ReactNode } from 'react';

import { useStore } from '../../../mobile/src/hooks/useStore';
import type { PanelProps } from '../previewEnvironment';
import { Button, Section, Select, SettingSelect } from './controls';

const CONNECTIVITY_LABELS = { online: 'Online', offline: 'Airplane mode' };
const PERMISSION_LABELS = { undetermined: 'Not asked yet', granted: 'Allowed', denied: 'Denied' };
const FREE_SPACE_LABELS = { plenty: 'Plenty', low: 'Low', full: 'Full' };
const VISIBILITY_LABELS = { foreground: 'Foreground', background: 'Background' };
const POSITION_LABELS = {
  ithaca: 'Ithaca, New York',
  miami: 'Miami, Florida',
  tucson: 'Tucson, Arizona',
  seattle: 'Seattle, Washington',
  london: 'London, England',
  none: 'No position fix',
};

export function PhoneSection({ device }: PanelProps): ReactNode {
  const visibility = useStore(device.visibility);

  /** On a phone, permissions and free space change while the app is in the background. */
  function returnToApp(): void {
    device.visibility.setState('foreground');
  }

  return (
    <Section title="Phone">
      <SettingSelect
        device={device}
        name="connectivity"
        label="Connection"
        options={CONNECTIVITY_LABELS}
      />
      <SettingSelect
        device={device}
        name="microphonePermission"
        label="Microphone access"
        options={PERMISSION_LABELS}
        onChanged={returnToApp}
      />
      <SettingSelect
        device={device}
        name="locationPermission"
        label="Location access"
        options={PERMISSION_LABELS}
        onChanged={returnToApp}
      />
      <SettingSelect device={device} name="position" label="Position" options={POSITION_LABELS} />
      <SettingSelect
        device={device}
        name="freeSpace"
        label="Free space"
        options={FREE_SPACE_LABELS}
        onChanged={returnToApp}
      />
      <Select
        label="App state"
        options={VISIBILITY_LABELS}
        value={visibility}
        onChange={device.visibility.setState}
      />
      <div className="panel-row">
        <Button onClick={() => device.interruptions.emit()}>Interrupt with a call</Button>
      </div>
    </Section>
  );
}
