import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../hooks/useTheme';
import { commonText } from '../i18n/commonText';
import { layout, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

type ScreenHeaderProps = { title?: string; onBack?: () => void; action?: ReactNode };

export function ScreenHeader({ title, onBack, action }: ScreenHeaderProps): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.slot}>
        {onBack && (
          <IconButton
            testID="header.back"
            icon="arrow-left"
            label={commonText.back}
            onPress={onBack}
          />
        )}
      </View>
      <AppText variant="cardTitle" role="heading" maxFontSizeMultiplier={1.3} isCentered>
        {title}
      </AppText>
      <View style={styles.slot}>{action}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      backgroundColor: colors.header,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderBottomColor: colors.inputBorder,
    },
    slot: { width: layout.touchTarget, height: layout.touchTarget, margin: spacing.xs },
  }),
);
