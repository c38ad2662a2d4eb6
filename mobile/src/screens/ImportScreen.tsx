import type { ReactNode } from 'react';

import { IllustratedState } from '../components/IllustratedState';
import { ImportForm } from '../components/importing/ImportForm';
import { ImportProgress } from '../components/importing/ImportProgress';
import { Page } from '../components/Page';
import { Spinner } from '../components/Spinner';
import { TipsBox } from '../components/TipsBox';
import { useImportSession } from '../hooks/useImportSession';
import { useStore } from '../hooks/useStore';
import { importText } from '../i18n/importText';
import type { ScreenProps } from '../navigation/routes';
import { layout } from '../theme';

export function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactNode {
  const session = useImportSession();
  const state = useStore(session);
  const chooseAction = {
    testID: 'import.choose',
    label: importText.chooseFile,
    onPress: (): void => void session.chooseFile(),
  };

  async function identifyFile(): Promise<void> {
    const recordingId = await session.startImport();
    if (recordingId !== null) {
      navigation.replace('Results', { recordingId });
    }
  }

  return (
    <Page testID="import.screen" maxWidth={layout.maxTextWidth}>
      {state.phase === 'idle' && (
        <>
          <IllustratedState
            illustration="search"
            title={importText.intro}
            message={importText.introMessage}
            action={chooseAction}
          />
          <TipsBox title={importText.tipsTitle} tips={importText.tips} />
        </>
      )}
      {state.phase === 'opening' && (
        <IllustratedState
          illustration="search"
          title={importText.opening}
          message={importText.openingMessage}
        >
          <Spinner />
        </IllustratedState>
      )}
      {state.phase === 'ready' && (
        <ImportForm
          file={state.file}
          recordedAt={state.recordedAt}
          onChangeDate={session.setRecordedAt}
          onChooseFile={chooseAction.onPress}
          onSubmit={() => void identifyFile()}
        />
      )}
      {state.phase === 'importing' && (
        <ImportProgress
          file={state.file}
          fraction={state.fraction}
          onCancel={session.cancelImport}
        />
      )}
      {state.phase === 'failed' && (
        <IllustratedState
          testID="import.failed"
          illustration="error"
          {...importText.failures[state.failure]}
          action={chooseAction}
        />
      )}
    </Page>
  );
}
