import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Column } from '../components/Stack';
import { useTheme } from '../hooks/useTheme';
import { formatDate } from '../i18n/format';
import { logError } from '../logging/logError';
import type { DateFieldProps } from '../types/device';

/** iOS embeds its picker in the page. Android shows its picker only as a dialog. */
export function DeviceDateField({
  label,
  value,
  maximumDate,
  onChange,
}: DateFieldProps): ReactNode {
  const { colors } = useTheme();
  const pickerProps = {
    value,
    maximumDate,
    onValueChange: (_event: unknown, date: Date) => onChange(date),
  };
  return (
    <Column style={styles.field}>
      <AppText variant="label">{label}</AppText>
      {Platform.OS === 'ios' ? (
        <DateTimePicker
          {...pickerProps}
          display="compact"
          accentColor={colors.primary}
          accessibilityLabel={label}
        />
      ) : (
        <Button
          variant="tonal"
          label={formatDate(value)}
          onPress={() => DateTimePickerAndroid.open({ ...pickerProps, onError: logError })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'flex-start' },
});
