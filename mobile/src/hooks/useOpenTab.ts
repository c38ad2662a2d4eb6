import { useNavigation } from '@react-navigation/native';

import type { TabParamList } from '../navigation/routes';

/** Returns a function that closes every stacked screen and selects a tab. */
export function useOpenTab(): (tab: keyof TabParamList) => void {
  const navigation = useNavigation();
  return (screen) => navigation.navigate('Tabs', { screen }, { pop: true });
}
