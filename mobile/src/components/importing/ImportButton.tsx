import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { importText } from '../../i18n/importText';
import { IconButton } from '../IconButton';

export function ImportButton(): ReactNode {
  const navigation = useNavigation();
  return (
    <IconButton
      testID="library.import"
      icon="file-import-outline"
      label={importText.open}
      onPress={() => navigation.navigate('Import')}
    />
  );
}
