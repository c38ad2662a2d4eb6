import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useStore, useStoreSelector } from '../../hooks/useStore';
import { formatDuration } from '../../i18n/format';
import { liveText } from '../../i18n/liveText';
import { isStopped, type LiveSession } from '../../live/liveSession';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { LevelMeter } from '../record/LevelMeter';
import { Row } from '../Stack';

export function LiveControls({ session }: { session: LiveSession }): ReactNode {
  const isListening = !isStopped(useStore(session.phase));
  const elapsedTime = useStoreSelector(session.progress, ({ elapsedSec }) =>
    formatDuration(elapsedSec),
  );
  return (
    <>
      {/* Hidden, because a screen reader would speak each new time into the microphone. */}
      <Row aria-hidden gap="md" style={styles.status}>
        <LevelMeter source={session.progress} isActive={isListening} />
        <AppText
          testID="live.timer"
          variant="cardTitle"
          maxFontSizeMultiplier={1.3}
          style={styles.digits}
        >
          {elapsedTime}
        </AppText>
      </Row>
      <Button
        testID="live.toggle"
        variant={isListening ? 'tonal' : 'filled'}
        icon={isListening ? 'pause' : 'microphone'}
        label={isListening ? liveText.pause : liveText.resume}
        aria-label={liveText.toggle}
        onPress={() => void (isListening ? session.pauseListening() : session.startListening())}
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: { justifyContent: 'center' },
  digits: { fontVariant: ['tabular-nums'] },
});
