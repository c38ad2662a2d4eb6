import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../hooks/useTheme';
import { radii, spacing } from '../theme';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[useStyles().card, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    card: {
      gap: spacing.sm,
      padding: spacing.md,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.cardBorder,
      backgroundColor: colors.card,
    },
  }),
);
