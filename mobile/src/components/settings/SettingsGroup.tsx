import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Card } from '../Card';
import { Section } from '../Section';

type SettingsGroupProps = { title: string; children: ReactNode };

export function SettingsGroup({ title, children }: SettingsGroupProps): ReactNode {
  return (
    <Section title={title}>
      <Card style={styles.card}>{children}</Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.lg },
});
