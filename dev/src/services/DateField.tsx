import type { ChangeEvent, ReactNode } from 'react';

import type { DateFieldProps } from '../../../mobile/src/types/device';

/** Returns the local date as YYYY-MM-DD. */
function formatInputValue(date: Date): string {
  const utcMs = Date.UTC(date.getFullYear(), date.getMonth(), date.getDate());
  return new Date(utcMs).toISOString().slice(0, 10);
}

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
        max={formatInputValue(maximumDate)}
        defaultValue={formatInputValue(value)}
        onChange={handleChange}
      />
    </label>
  );
}
