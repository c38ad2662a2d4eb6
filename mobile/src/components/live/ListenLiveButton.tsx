import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useRuntime } from '../../context/RuntimeContext';
import { useStore } from '../../hooks/useStore';
import { liveText } from '../../i18n/liveText';
import { Button } from '../Button';

export function ListenLiveButton(): ReactNode {
  const navigation = useNavigation();
  const capturePhase = useStore(useRuntime().captureController.phase);
  return (
    <Button
      testID="record.live"
      variant="outline"
      icon="ear-hearing"
      label={liveText.title}
      accessibilityHint={liveText.openHint}
      disabled={capturePhase !== 'idle'}
      onPress={() => navigation.navigate('Live')}
    />
  );
}
