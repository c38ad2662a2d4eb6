import type { ChangeEvent, ReactNode } from 'react';

import { formatIsoDate } from '../../../mobile/src/i18n/format';
import type { DateFieldProps } from '../../../mobile/src/types/device';

export function DateField({ label, value, maximumDate, onChange }: DateFieldProps): ReactNode {
  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    if (target.validity.valid) {
      const [year, month, day] = target.value.split('-').map(Number);
      const timeMs = new Date(value).setFullYear(year, month - 1, day);
      onChange(new Date(Math.min(timeMs, maximumDate.getTime())));
    }
  }

  // Uncontrolled, because a date that is partly typed is not valid yet.
  return (
    <label className="date-field">
      {label}
      <input
        type="date"
        required
        min="1900-01-01"
        max={formatIsoDate(maximumDate)}
        defaultValue={formatIsoDate(value)}
        onChange={handleChange}
      />
    </label>
  );
}
