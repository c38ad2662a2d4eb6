import { useRuntime } from '../context/RuntimeContext';
import { useOpenTab } from './useOpenTab';

/** Returns a function that opens Record and starts capture, before the bird stops singing. */
export function useRecordAgain(): () => void {
  const { captureController } = useRuntime();
  const openTab = useOpenTab();
  return () => {
    openTab('Record');
    void captureController.startCapture();
  };
}
