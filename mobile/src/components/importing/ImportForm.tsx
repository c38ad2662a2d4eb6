import { useState, type ReactNode } from 'react';

import { useRuntime } from '../../context/RuntimeContext';
import { importText } from '../../i18n/importText';
import { isLongFile } from '../../importing/importRecording';
import type { ImportFile } from '../../importing/openImportFile';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { SpeciesIcon } from '../species/SpeciesIcon';
import { Column, Row } from '../Stack';

type ImportFormProps = {
  file: ImportFile;
  recordedAt: Date;
  onChangeDate: (recordedAt: Date) => void;
  onChooseFile: () => void;
  onSubmit: () => void;
};

export function ImportForm(props: ImportFormProps): ReactNode {
  const { file, recordedAt, onChangeDate, onChooseFile, onSubmit } = props;
  const { DateField } = useRuntime();
  const [maximumDate] = useState(() => new Date());
  return (
    <Column gap="lg">
      <Card>
        <Row gap="md">
          <SpeciesIcon speciesId={undefined} />
          <Column isFlexible accessible gap="xs">
            <AppText variant="rowTitle">{file.name}</AppText>
            <AppText variant="secondary">{importText.formatLength(file.durationSec)}</AppText>
          </Column>
        </Row>
        {isLongFile(file) && <AppText variant="secondary">{importText.longFileMessage}</AppText>}
      </Card>
      <Column>
        <DateField
          label={importText.date}
          value={recordedAt}
          maximumDate={maximumDate}
          onChange={onChangeDate}
        />
        <AppText variant="secondary">{importText.dateMessage}</AppText>
      </Column>
      <Column>
        <Button
          testID="import.identify"
          icon="bird"
          label={importText.identify}
          onPress={onSubmit}
        />
        <Button
          testID="import.choose"
          variant="outline"
          label={importText.chooseAnotherFile}
          onPress={onChooseFile}
        />
      </Column>
    </Column>
  );
}
