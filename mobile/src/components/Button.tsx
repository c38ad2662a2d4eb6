import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { createThemedStyles } from '../hooks/useTheme';
import { radii, spacing, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'filled' | 'outline' | 'tonal' | 'text' | 'destructive';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  filled: 'onPrimary',
  outline: 'primary',
  tonal: 'heading',
  text: 'primary',
  destructive: 'error',
};

export type ButtonProps = TouchableProps & {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
};

export function Button(props: ButtonProps): ReactNode {
  const { label, variant = 'filled', icon, style, ...touchableProps } = props;
  const styles = useStyles();
  return (
    <Touchable style={[styles.button, styles[variant], style]} {...touchableProps}>
      {icon && <Icon name={icon} size={20} color={LABEL_COLORS[variant]} />}
      <AppText variant="rowTitle" color={LABEL_COLORS[variant]} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      maxWidth: '100%',
      paddingVertical: spacing.md,
      paddingHorizontal: spacing.lg,
      borderRadius: radii.default,
      borderWidth: 1,
      borderColor: 'transparent',
    },
    filled: { backgroundColor: colors.primary },
    outline: { borderColor: colors.primary },
    tonal: { backgroundColor: colors.tonal },
    text: { paddingVertical: spacing.sm },
    destructive: { paddingVertical: spacing.sm },
  }),
);
