import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { useRuntime } from '../context/RuntimeContext';
import { useStoreSelector } from '../hooks/useStore';
import { createThemedStyles } from '../hooks/useTheme';
import { recordText } from '../i18n/recordText';
import { radii, spacing } from '../theme';
import type { TabParamList } from './routes';

const TAB_ICONS: Record<keyof TabParamList, { focused: IconName; idle: IconName }> = {
  Record: { focused: 'microphone', idle: 'microphone-outline' },
  Library: { focused: 'book-music', idle: 'book-music-outline' },
  Settings: { focused: 'cog', idle: 'cog-outline' },
};

type TabIconProps = { tab: keyof TabParamList; isFocused: boolean };

/** Draws its own badge, because a change of `tabBarBadge` renders the whole navigator. */
export function TabIcon({ tab, isFocused }: TabIconProps): ReactNode {
  const { captureController, recordingRepository } = useRuntime();
  const styles = useStyles();
  const isRecording = useStoreSelector(
    captureController.phase,
    (phase) => tab === 'Record' && phase === 'recording',
  );
  const pendingCount = useStoreSelector(recordingRepository, ({ recordings }) =>
    tab === 'Library' ? recordings.filter(({ status }) => status === 'pending').length : 0,
  );
  return (
    <View style={styles.container}>
      <Icon
        name={TAB_ICONS[tab][isFocused ? 'focused' : 'idle']}
        size={24}
        color={isFocused ? 'heading' : 'secondary'}
      />
      {(isRecording || pendingCount > 0) && (
        <View style={styles.badge}>
          <AppText variant="badge" color="onPrimary" allowFontScaling={false} numberOfLines={1}>
            {isRecording ? recordText.activeBadge : pendingCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    container: { width: 80, alignItems: 'center' },
    // On the left, because a wide screen puts the label on the right.
    badge: {
      position: 'absolute',
      right: '62%',
      paddingHorizontal: spacing.xs,
      borderRadius: radii.full,
      backgroundColor: colors.primary,
    },
  }),
);
