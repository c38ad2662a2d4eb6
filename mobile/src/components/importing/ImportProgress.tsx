import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { commonText } from '../../i18n/commonText';
import { importText } from '../../i18n/importText';
import { isLongFile } from '../../importing/importRecording';
import type { ImportFile } from '../../importing/openImportFile';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IllustratedState } from '../IllustratedState';
import { ProgressBar } from '../ProgressBar';
import { Spinner } from '../Spinner';
import { Column } from '../Stack';

type ImportProgressProps = { file: ImportFile; fraction: number; onCancel: () => void };

export function ImportProgress({ file, fraction, onCancel }: ImportProgressProps): ReactNode {
  const isScanning = isLongFile(file);
  return (
    <IllustratedState
      testID="import.progress"
      illustration="analysing"
      title={isScanning ? importText.scanning : importText.importing}
      message={file.name}
    >
      <Column style={styles.progress}>
        {isScanning ? (
          <>
            <ProgressBar fraction={fraction} />
            <AppText variant="label" isCentered>
              {importText.formatProgress(fraction)}
            </AppText>
          </>
        ) : (
          <Spinner />
        )}
        <Button
          testID="import.cancel"
          variant="outline"
          label={commonText.cancel}
          onPress={onCancel}
        />
      </Column>
    </IllustratedState>
  );
}

const styles = StyleSheet.create({
  progress: { width: '100%', maxWidth: 280, marginTop: spacing.sm },
});
