import { useNavigation } from '@react-navigation/native';

import { useRuntime } from '../context/RuntimeContext';
import { useToast } from '../context/ToastContext';
import { buildLifeList } from '../guide/lifeList';
import { speciesText } from '../i18n/speciesText';
import { logError } from '../logging/logError';
import type { Species } from '../types/species';
import { useRunAction } from './useRunAction';

/** Returns a function that confirms a species for the recording and closes the current screen. */
export function useConfirmSpecies(recordingId: string): (species: Species) => void {
  const { haptics, recordingRepository } = useRuntime();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const showToast = useToast();

  async function confirmSpecies({ id, commonName }: Species): Promise<void> {
    const lifeList = buildLifeList(recordingRepository.getState().recordings);
    await recordingRepository.updateRecording(recordingId, { confirmedSpeciesId: id });
    haptics.playFeedback('success').catch(logError);
    showToast(
      lifeList.has(id)
        ? { message: speciesText.formatConfirmed(commonName) }
        : {
            message: speciesText.formatNewBird(commonName, lifeList.size + 1),
            isCelebration: true,
          },
    );
    // A double tap arrives here twice.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (species) => runAction(() => confirmSpecies(species));
}
