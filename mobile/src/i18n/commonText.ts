export const commonText = {
  appName: 'Yardsong',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  notNow: 'Not now',
  tryAgain: 'Try again',
  loading: 'Loading',
  openSettings: 'Open settings',
  openSettingsFailed: "We couldn't open your phone's settings.",
  saveFailed: "We couldn't save that. Check your free space and try again.",
  crashTitle: 'Something went wrong',
  crashMessage: 'Your recordings are safe.',
  startupFailedTitle: "Yardsong couldn't start",
  startupFailedMessage: 'Your recordings are safe. Check your free space and try again.',
  updateRequiredMessage:
    'Your library was saved by a newer version of Yardsong. Update the app to open it.',
  formatCharacterCount: (count: number, limit: number): string => `${count} of ${limit}`,
};
