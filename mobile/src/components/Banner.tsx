import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { radii, spacing, tones, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

type BannerTone = 'neutral' | 'success' | 'warning' | 'error';

const BANNER_COLORS: Record<BannerTone, Record<'text' | 'surface' | 'edge', ColorName>> = {
  neutral: { text: 'heading', surface: 'card', edge: 'emphasisBorder' },
  success: { ...tones.success, edge: 'success' },
  warning: { ...tones.warning, edge: 'warning' },
  error: { ...tones.error, edge: 'error' },
};

type BannerProps = {
  icon: IconName;
  title: string;
  message: string;
  tone?: BannerTone;
  testID?: string;
  /** Buttons, shown below the message. */
  children?: ReactNode;
};

export function Banner(props: BannerProps): ReactNode {
  const { icon, title, message, tone = 'neutral', testID, children } = props;
  const { colors } = useTheme();
  const { text, surface, edge } = BANNER_COLORS[tone];
  return (
    <View
      testID={testID}
      style={[styles.banner, { backgroundColor: colors[surface], borderLeftColor: colors[edge] }]}
    >
      <Row gap="md">
        <Icon name={icon} color={text} />
        <View accessible style={styles.text}>
          <AppText variant="label" color={text}>
            {title}
          </AppText>
          <AppText variant="secondary" color="body">
            {message}
          </AppText>
        </View>
      </Row>
      {children && <Row canWrap>{children}</Row>}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.md, padding: spacing.md, borderRadius: radii.default, borderLeftWidth: 4 },
  text: { flex: 1 },
});
