import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../context/RuntimeContext';
import { useToast } from '../../context/ToastContext';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useRunAction } from '../../hooks/useRunAction';
import { commonText } from '../../i18n/commonText';
import { playbackText } from '../../i18n/playbackText';
import type { BluetoothDevice } from '../../playback/outputRoute';
import type { Clip, PlaybackNotice } from '../../playback/playbackController';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Illustration } from '../illustrations/Illustration';

/** Tells the user, on any screen, why a sound did not play. */
export function PlaybackNotices(): ReactNode {
  const { playbackController, settingsStore } = useRuntime();
  const openTab = useOpenTab();
  const runAction = useRunAction();
  const showToast = useToast();
  const [notice, setNotice] = useState<PlaybackNotice | null>(null);

  useEffect(
    () =>
      playbackController.subscribeToNotices((nextNotice) => {
        if (nextNotice.type === 'failed' || nextNotice.type === 'microphoneInUse') {
          showToast({ message: playbackText[nextNotice.type] });
        } else {
          setNotice(nextNotice);
        }
      }),
    [playbackController, showToast],
  );

  function closeSheet(): void {
    setNotice(null);
  }

  function openBirdSafeSetting(): void {
    closeSheet();
    openTab('Settings');
  }

  async function confirmHeadset(device: BluetoothDevice, clips: Clip[]): Promise<void> {
    closeSheet();
    const confirmedHeadsets = [...settingsStore.getState().confirmedHeadsets, device];
    await settingsStore.updateSettings({ confirmedHeadsets });
    await playbackController.playClips(clips);
  }

  if (notice === null) {
    return null;
  }
  if (notice.type === 'unconfirmedDevice') {
    const title = playbackText.formatDeviceQuestion(notice.device.name);
    return (
      <BottomSheet testID="bluetooth.sheet" title={title} onClose={closeSheet}>
        <AppText>{playbackText.deviceReason}</AppText>
        <Button
          label={playbackText.deviceIsHeadset}
          onPress={() => runAction(() => confirmHeadset(notice.device, notice.clips))}
        />
        <Button
          variant="outline"
          label={playbackText.deviceIsSpeaker}
          onPress={() => setNotice({ type: 'headphonesRequired' })}
        />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      testID="headphones.sheet"
      title={playbackText.headphonesRequired}
      onClose={closeSheet}
    >
      <View style={styles.illustration}>
        <Illustration name="headphones" width={160} />
      </View>
      <AppText>{playbackText.headphonesReason}</AppText>
      <Button label={commonText.close} onPress={closeSheet} />
      <Button
        variant="text"
        label={playbackText.openBirdSafeSetting}
        onPress={openBirdSafeSetting}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center' },
});
