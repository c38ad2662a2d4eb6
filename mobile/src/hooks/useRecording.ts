import { useRuntime } from '../context/RuntimeContext';
import type { Recording } from '../types/recording';
import { useStoreSelector } from './useStore';

/** Returns undefined once the recording has been deleted. */
export function useRecording(id: string): Recording | undefined {
  const { recordingRepository } = useRuntime();
  return useStoreSelector(recordingRepository, () => recordingRepository.getRecording(id));
}
