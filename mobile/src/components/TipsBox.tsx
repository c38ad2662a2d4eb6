import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { createThemedStyles } from '../hooks/useTheme';
import { radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Stack';

export function TipsBox({ title, tips }: { title: string; tips: string[] }): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="xs" style={styles.box}>
      <AppText variant="rowTitle" color="tips" role="heading">
        {title}
      </AppText>
      {tips.map((tip) => (
        <Row key={tip} gap="xs" style={styles.tip}>
          <Icon name="circle-small" size={19} color="tips" />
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
    tip: { alignItems: 'flex-start' },
  }),
);
