import type { ReactNode } from 'react';

import type { BackupActionName } from '../../backup/backupActions';
import { useBackupActions } from '../../hooks/useBackupActions';
import { backupText } from '../../i18n/backupText';
import { commonText } from '../../i18n/commonText';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ProgressBar } from '../ProgressBar';
import { LinkRow } from './SettingsRows';

const ACTION_NAMES: BackupActionName[] = ['backup', 'restore', 'csv'];

export function BackupControls(): ReactNode {
  const { runningActionName, percentComplete, outcome, startAction, cancelAction } =
    useBackupActions();

  if (runningActionName !== null) {
    return (
      <>
        <AppText variant="rowTitle">{backupText.tasks[runningActionName].running}</AppText>
        <ProgressBar fraction={percentComplete / 100} />
        <Button variant="text" label={commonText.cancel} onPress={cancelAction} />
      </>
    );
  }
  return (
    <>
      {ACTION_NAMES.map((actionName) => (
        <LinkRow
          key={actionName}
          testID={`settings.${actionName}`}
          title={backupText.tasks[actionName].title}
          detail={backupText.tasks[actionName].detail}
          onPress={() => void startAction(actionName)}
        />
      ))}
      {outcome && (
        <Banner
          testID="settings.backupOutcome"
          tone={outcome.hasFailed ? 'error' : 'success'}
          icon={outcome.hasFailed ? 'alert-circle-outline' : 'check-bold'}
          title={backupText.tasks[outcome.actionName].title}
          message={outcome.message}
        />
      )}
    </>
  );
}
