import { useState, type ReactNode } from 'react';
import { StyleSheet, type TextInputProps } from 'react-native';

import { commonText } from '../i18n/commonText';
import { logError } from '../logging/logError';
import { AppText } from './AppText';
import { Button } from './Button';
import { Column, Row } from './Stack';
import { TextField } from './TextField';

type AutosavedFieldProps = TextInputProps & {
  label: string;
  initialText: string | undefined;
  maxLength: number;
  /** Receives undefined for blank text. */
  saveText: (text: string | undefined) => Promise<void>;
};

/** Saves on every edit, so that leaving the screen or the app loses nothing. */
export function AutosavedField(props: AutosavedFieldProps): ReactNode {
  const { initialText, saveText, ...fieldProps } = props;
  const [text, setText] = useState(initialText ?? '');
  const [hasFailed, setHasFailed] = useState(false);

  function changeText(nextText: string): void {
    setText(nextText);
    saveText(nextText.trim() || undefined).then(
      () => setHasFailed(false),
      (error: unknown) => {
        logError(error);
        setHasFailed(true);
      },
    );
  }

  return (
    <Column gap="xs">
      <Row canWrap style={styles.labels}>
        <AppText variant="rowTitle">{props.label}</AppText>
        <AppText variant="credit">
          {commonText.formatCharacterCount(text.length, props.maxLength)}
        </AppText>
      </Row>
      <TextField value={text} onChangeText={changeText} {...fieldProps} />
      {hasFailed && (
        <>
          <AppText variant="secondary" color="error" role="alert">
            {commonText.saveFailed}
          </AppText>
          <Button variant="text" label={commonText.tryAgain} onPress={() => changeText(text)} />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  labels: { justifyContent: 'space-between' },
});
