import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AutosavedField } from '../components/AutosavedField';
import { Page } from '../components/Page';
import { BackupControls } from '../components/settings/BackupControls';
import { InstallIdRow } from '../components/settings/InstallIdRow';
import { ListeningSettings } from '../components/settings/ListeningSettings';
import { SettingsGroup } from '../components/settings/SettingsGroup';
import { InfoRow, LinkRow } from '../components/settings/SettingsRows';
import { StorageRow } from '../components/settings/StorageRow';
import { Column, Panes } from '../components/Stack';
import { MAX_CONTRIBUTOR_NAME_LENGTH } from '../constants/limits';
import { useRuntime } from '../context/RuntimeContext';
import { useStore } from '../hooks/useStore';
import { creditsArticle, testingHelpArticle } from '../i18n/articleText';
import { contributionText } from '../i18n/contributionText';
import { importText } from '../i18n/importText';
import { settingsText } from '../i18n/settingsText';
import { ALL_SPECIES, CATALOG_VERSION } from '../species/catalog';

export function SettingsScreen(): ReactNode {
  const { appVersion, classifier, referenceLibrary, settingsStore } = useRuntime();
  const settings = useStore(settingsStore);
  const navigation = useNavigation();
  return (
    <Page testID="settings.screen">
      <Panes>
        <Column gap="lg">
          <ListeningSettings />
          <SettingsGroup title={settingsText.training}>
            <AutosavedField
              testID="settings.contributorName"
              label={settingsText.contributorName}
              placeholder={settingsText.contributorNamePlaceholder}
              autoCapitalize="words"
              enterKeyHint="done"
              initialText={settings.contributorName}
              maxLength={MAX_CONTRIBUTOR_NAME_LENGTH}
              saveText={(contributorName) => settingsStore.updateSettings({ contributorName })}
            />
            <LinkRow
              testID="settings.contributions"
              title={contributionText.title}
              onPress={() => navigation.navigate('Contributions')}
            />
            <InstallIdRow />
          </SettingsGroup>
        </Column>
        <Column gap="lg">
          <SettingsGroup title={settingsText.library}>
            <StorageRow />
            <LinkRow
              testID="settings.import"
              title={importText.open}
              detail={importText.openMessage}
              onPress={() => navigation.navigate('Import')}
            />
            <BackupControls />
          </SettingsGroup>
          <SettingsGroup title={settingsText.about}>
            <LinkRow
              testID="settings.testingHelp"
              title={testingHelpArticle.title}
              onPress={() => navigation.navigate('TestingHelp')}
            />
            <LinkRow
              testID="settings.credits"
              title={creditsArticle.title}
              onPress={() => navigation.navigate('Credits')}
            />
            <InfoRow
              testID="settings.modelVersion"
              title={settingsText.modelVersion}
              detail={classifier.modelVersion}
            />
            <InfoRow
              title={settingsText.dataVersion}
              detail={settingsText.formatDataVersion(
                CATALOG_VERSION,
                ALL_SPECIES.length,
                referenceLibrary.samples.length,
              )}
            />
            <InfoRow title={settingsText.appVersion} detail={appVersion} />
          </SettingsGroup>
        </Column>
      </Panes>
    </Page>
  );
}
