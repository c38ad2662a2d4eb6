import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { createThemedStyles } from '../hooks/useTheme';
import { radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Column, Row } from './Stack';

const BULLET = '•';

export function TipsBox({ title, tips }: { title: string; tips: string[] }): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="xs" style={styles.box}>
      <AppText variant="rowTitle" color="tips" role="heading">
        {title}
      </AppText>
      {tips.map((tip) => (
        <Row key={tip} style={styles.tip}>
          <AppText aria-hidden variant="label" color="tips" style={styles.bullet}>
            {BULLET}
          </AppText>
          <AppText variant="secondary" color="tips">
            {tip}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    box: { padding: spacing.md, borderRadius: radii.default, backgroundColor: colors.tipsSurface },
    bullet: { flexShrink: 0 },
    tip: { alignItems: 'flex-start' },
  }),
);
