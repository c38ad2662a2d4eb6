import {
  StackActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { useStore } from '../../hooks/useStore';
import { commonText } from '../../i18n/commonText';
import { liveText } from '../../i18n/liveText';
import { canSaveClip } from '../../live/liveBirdList';
import type { LiveSession } from '../../live/liveSession';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';

type BlockedExit = { action: NavigationAction; wasListening: boolean };

/** Asks before the screen closes with clips that have not been saved. */
export function UnsavedBirdsGuard({ session }: { session: LiveSession }): ReactNode {
  const { birdList } = session;
  const navigation = useNavigation();
  const unsavedBirds = useStore(birdList).filter(canSaveClip);
  const [blockedExit, setBlockedExit] = useState<BlockedExit | null>(null);

  usePreventRemove(unsavedBirds.length > 0, ({ data: { action } }) => {
    // A screen above this one can close the whole stack, and a covered screen cannot show a sheet.
    navigation.dispatch(StackActions.popTo('Live'));
    setBlockedExit({ action, wasListening: session.phase.getState() === 'listening' });
    // A screen reader speaks the sheet.
    void session.pauseListening();
  });

  if (blockedExit === null) {
    return null;
  }
  const { action, wasListening } = blockedExit;

  function cancelExit(): void {
    setBlockedExit(null);
    if (wasListening) {
      void session.startListening();
    }
  }

  function exitScreen(): void {
    setBlockedExit(null);
    navigation.dispatch(action);
  }

  async function saveClipsAndExit(): Promise<void> {
    setBlockedExit(null);
    await Promise.all(unsavedBirds.map(({ speciesId }) => birdList.saveClip(speciesId)));
    // After a failure the screen stays open, and the cards show what was not saved.
    if (!birdList.getState().some(canSaveClip) && navigation.isFocused()) {
      exitScreen();
    }
  }

  return (
    <BottomSheet testID="live.leaveSheet" title={liveText.leaveQuestion} onClose={cancelExit}>
      <AppText>{liveText.formatLeaveMessage(unsavedBirds.length)}</AppText>
      <Button
        testID="live.saveAndLeave"
        icon="tray-arrow-down"
        label={liveText.saveAndLeave}
        onPress={() => void saveClipsAndExit()}
      />
      <Button
        testID="live.leave"
        variant="destructive"
        label={liveText.leaveWithoutSaving}
        onPress={exitScreen}
      />
      <Button testID="live.stay" variant="tonal" label={commonText.cancel} onPress={cancelExit} />
    </BottomSheet>
  );
}
