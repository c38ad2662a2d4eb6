import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../hooks/useTheme';
import { layout, radii, spacing } from '../theme';
import { AppText } from './AppText';

type BottomSheetProps = {
  testID: string;
  title: string;
  onClose: () => void;
  children: ReactNode;
};

/** Visible while it is mounted. */
export function BottomSheet({ testID, title, onClose, children }: BottomSheetProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, { paddingTop: top + spacing.xl }]}>
        {/* A sibling, because VoiceOver treats everything inside a Pressable as one control. */}
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View testID={testID} aria-modal onAccessibilityEscape={onClose} style={styles.sheet}>
          <ScrollView
            contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}
          >
            <AppText variant="stateTitle" role="heading">
              {title}
            </AppText>
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
    sheet: {
      flexShrink: 1,
      alignSelf: 'center',
      width: '100%',
      maxWidth: layout.wideWidth,
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
      borderWidth: 1,
      borderBottomWidth: 0,
      borderColor: colors.cardBorder,
      backgroundColor: colors.page,
    },
    content: { gap: spacing.md, padding: spacing.xl },
  }),
);
