import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { createThemedStyles, useTheme } from '../hooks/useTheme';
import { layout, radii, spacing, typography } from '../theme';
import { MAX_FONT_SCALE } from './AppText';

type TextFieldProps = TextInputProps & { label: string };

export function TextField({ label, ...inputProps }: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.primary}
      selectionColor={colors.inputBorder}
      style={[styles.input, inputProps.multiline && styles.multiline]}
      // iOS scrolls a multiline field above the keyboard only when the field itself does not scroll.
      scrollEnabled={!inputProps.multiline}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    input: {
      minHeight: layout.touchTarget,
      padding: spacing.md,
      borderRadius: radii.default,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      backgroundColor: colors.page,
      color: colors.heading,
      fontFamily: typography.body.fontFamily,
      fontSize: typography.body.fontSize,
    },
    multiline: { minHeight: 96, textAlignVertical: 'top' },
  }),
);
