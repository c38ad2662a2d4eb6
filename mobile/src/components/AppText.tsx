import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { typography, type ColorName, type TextVariant } from '../theme';

/** Twice the default size, as WCAG asks. Beyond it, single words no longer fit a small phone. */
export const MAX_FONT_SCALE = 2;

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  body: 'body',
  secondary: 'secondary',
  scientific: 'secondary',
  credit: 'secondary',
};

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
};

export function AppText(props: AppTextProps): ReactNode {
  const { variant = 'body', color, isCentered, style, ...textProps } = props;
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        {
          color: colors[color ?? DEFAULT_COLORS[variant] ?? 'heading'],
          flexShrink: 1,
          minWidth: 0,
        },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
