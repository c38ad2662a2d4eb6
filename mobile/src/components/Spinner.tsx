import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { commonText } from '../i18n/commonText';
import { spacing } from '../theme';

export function Spinner(): ReactNode {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={commonText.loading}
      size="large"
      color={colors.primary}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: spacing.lg },
});
