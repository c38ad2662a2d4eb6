import { useRuntime } from '../context/RuntimeContext';
import { commonText } from '../i18n/commonText';
import { useRunAction } from './useRunAction';

export function useOpenSystemSettings(): () => void {
  const { openSystemSettings } = useRuntime();
  const runAction = useRunAction();
  return () => runAction(openSystemSettings, commonText.openSettingsFailed);
}
