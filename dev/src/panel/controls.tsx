import type { ComponentProps, ReactNode } from 'react';

import { useStore } from '../../../mobile/src/hooks/useStore';
import type { DeviceSettings } from '../device/deviceSettings';
import type { SimulatedDevice } from '../device/simulatedDevice';

type SectionProps = { title: string; hint?: string; children?: ReactNode };

type SelectProps<Value extends string> = {
  label: string;
  /** The label of each value. */
  options: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
};

type SettingSelectProps<Name extends keyof DeviceSettings> = {
  device: SimulatedDevice;
  name: Name;
  label: string;
  options: Record<DeviceSettings[Name], string>;
  onChanged?: () => void;
};

export function Section({ title, hint, children }: SectionProps): ReactNode {
  return (
    <section>
      <h3>{title}</h3>
      {hint && <p className="panel-hint">{hint}</p>}
      {children}
    </section>
  );
}

export function Button(props: ComponentProps<'button'>): ReactNode {
  return <button type="button" className="panel-button" {...props} />;
}

export function Select<Value extends string>(props: SelectProps<Value>): ReactNode {
  const { label, options, value, onChange } = props;
  return (
    <label className="panel-field">
      {label}
      <select value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {Object.entries<string>(options).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

export function SettingSelect<Name extends keyof DeviceSettings>(
  props: SettingSelectProps<Name>,
): ReactNode {
  const { device, name, label, options, onChanged } = props;
  const settings = useStore(device.settings);

  function changeSetting(value: DeviceSettings[Name]): void {
    device.updateSettings({ [name]: value });
    onChanged?.();
  }

  return <Select label={label} options={options} value={settings[name]} onChange={changeSetting} />;
}
