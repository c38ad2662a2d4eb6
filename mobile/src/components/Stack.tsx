import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useIsWide } from '../hooks/useLayout';
import { spacing } from '../theme';

type StackProps = ViewProps & {
  gap?: keyof typeof spacing;
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
};

export function Column({ gap = 'sm', isFlexible, style, ...viewProps }: StackProps): ReactNode {
  return (
    <View style={[{ gap: spacing[gap] }, isFlexible && styles.flexible, style]} {...viewProps} />
  );
}

export function Row({ canWrap, style, ...props }: StackProps & { canWrap?: boolean }): ReactNode {
  return <Column style={[styles.row, canWrap && styles.wrapping, style]} {...props} />;
}

/** Shows its two children side by side on a wide screen, and one above the other otherwise. */
export function Panes({ children }: { children: [ReactNode, ReactNode] }): ReactNode {
  const isWide = useIsWide();
  return (
    <Column gap={isWide ? 'xl' : 'lg'} style={isWide && styles.panes}>
      <Column isFlexible={isWide}>{children[0]}</Column>
      <Column isFlexible={isWide}>{children[1]}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  panes: { flexDirection: 'row', alignItems: 'flex-start' },
});
