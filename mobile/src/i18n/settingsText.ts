import { formatCount } from './format';

export const settingsText = {
  tab: 'Settings',
  listening: 'Listening',
  birdSafe: 'Bird-Safe mode',
  birdSafeMessage:
    'Plays sounds through headphones only. When off, the speaker plays at half volume.',
  useLocation: 'Use location to rank matches',
  useLocationMessage:
    'Stores your rough location with new recordings and ranks out-of-season birds lower.',
  locationDenied: 'Location is not allowed',
  locationDeniedMessage:
    'Yardsong still identifies birds without it. To rank by place and season, allow location in your settings.',
  headset: 'Confirmed as headphones',
  forgetHeadset: 'Forget',
  formatForgetHeadset: (deviceName: string): string => `Forget ${deviceName}`,
  training: 'Helping with training',
  contributorName: 'Display name (optional)',
  contributorNamePlaceholder: 'Sent with your contributions',
  installId: 'Your install ID',
  installIdMessage: 'Give it to the makers to have everything sent from this phone deleted.',
  formatEarlierInstallId: (installId: string): string => `${installId} (an earlier phone)`,
  library: 'Your library',
  storageUsed: 'Storage used',
  storageUnknown: 'Not available',
  formatStorage: (size: string, recordingCount: number): string =>
    `${size} in ${formatCount(recordingCount, 'recording')}`,
  about: 'About',
  appVersion: 'App version',
  modelVersion: 'Model version',
  dataVersion: 'Data version',
  formatDataVersion: (version: string, speciesCount: number, sampleCount: number): string =>
    `${version} (${speciesCount} species, ${formatCount(sampleCount, 'sound')})`,
};
