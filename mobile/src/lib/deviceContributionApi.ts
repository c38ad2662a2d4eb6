import { fetch } from 'expo/fetch';
import { File } from 'expo-file-system';

import { createHttpContributionApi } from '../api/httpContributionApi';
import type { ContributionApi } from '../contributions/contributionApi';

/** Without `baseUrl`, which only a development build may omit, contributions stay queued. */
export function createDeviceContributionApi(baseUrl: string | undefined): ContributionApi {
  if (!baseUrl) {
    return { uploadContribution: () => Promise.resolve({ outcome: 'unreachable' }) };
  }
  return createHttpContributionApi({
    baseUrl,
    fetch,
    // Expo's fetch rejects React Native's { uri, name, type } form parts.
    openAudioFile: (fileUri) => Promise.resolve(new File(fileUri)),
  });
}
