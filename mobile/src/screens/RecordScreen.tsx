import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/AppText';
import { Illustration } from '../components/illustrations/Illustration';
import { ListenLiveButton } from '../components/live/ListenLiveButton';
import { Page } from '../components/Page';
import { BirdSafeReminder } from '../components/record/BirdSafeReminder';
import { ElapsedTimer } from '../components/record/ElapsedTimer';
import { LevelMeter } from '../components/record/LevelMeter';
import { LowStorageBanner } from '../components/record/LowStorageBanner';
import { MicrophoneDeniedState } from '../components/record/MicrophoneDeniedState';
import { RecordButton } from '../components/record/RecordButton';
import { useRuntime } from '../context/RuntimeContext';
import { useCaptureOutcomes } from '../hooks/useCaptureOutcomes';
import { useStore } from '../hooks/useStore';
import { recordText } from '../i18n/recordText';
import { logError } from '../logging/logError';
import { layout, spacing } from '../theme';

/** The first entry that fits the safe area's height applies. The controls come before the picture. */
const SIZES = [
  { minHeight: 1000, illustration: 420, button: 220 },
  { minHeight: 820, illustration: 270, button: 180 },
  { minHeight: 760, illustration: 220, button: 172 },
  { minHeight: 690, illustration: 150, button: 150 },
  { minHeight: -Infinity, illustration: 0, button: 136 },
];

export function RecordScreen(): ReactNode {
  const { captureController, captureReadiness } = useRuntime();
  const { isMicrophoneDenied, isStorageLow } = useStore(captureReadiness);
  const isRecording = useStore(captureController.phase) === 'recording';
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const [sizes] = SIZES.filter(({ minHeight }) => height - top - bottom >= minHeight);

  useCaptureOutcomes();
  useFocusEffect(
    useCallback(() => {
      captureReadiness.refreshReadiness().catch(logError);
    }, [captureReadiness]),
  );

  if (isMicrophoneDenied) {
    return (
      <Page testID="record.screen">
        <MicrophoneDeniedState />
      </Page>
    );
  }
  return (
    <Page testID="record.screen" maxWidth={layout.maxTextWidth}>
      {isStorageLow && <LowStorageBanner />}
      <View style={[styles.content, width > height && styles.landscape]}>
        <View style={styles.group}>
          {sizes.illustration > 0 && <Illustration name="singing" width={sizes.illustration} />}
          <AppText variant="pageTitle" isCentered>
            {isRecording ? recordText.activeTitle : recordText.idleTitle}
          </AppText>
          <AppText color="secondary" isCentered>
            {isRecording ? recordText.activeMessage : recordText.idleMessage}
          </AppText>
        </View>
        <View style={styles.group}>
          <RecordButton size={sizes.button} isRecording={isRecording} />
          <ElapsedTimer />
          <LevelMeter source={captureController.progress} isActive={isRecording} />
          <ListenLiveButton />
        </View>
      </View>
      <BirdSafeReminder />
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  landscape: { flexDirection: 'row', justifyContent: 'space-evenly' },
  group: { flexShrink: 1, alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
});
