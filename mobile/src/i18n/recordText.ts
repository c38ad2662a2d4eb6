export const recordText = {
  tab: 'Record',
  toggle: 'Start or stop recording',
  toggleHint: 'Records for up to 30 seconds. The phone vibrates when it starts and stops.',
  idleTitle: 'Hear a bird?',
  idleMessage: 'Tap to find out who is singing.',
  activeTitle: 'Listening…',
  activeMessage: 'Hold still. Tap again to stop.',
  formatLimit: (limit: string): string => ` / ${limit}`,
  birdSafeOn: 'Bird-Safe is on',
  birdSafeOnMessage: 'Sounds play on headphones only.',
  birdSafeOff: 'Bird-Safe is off',
  birdSafeOffMessage: 'Birds nearby can hear what you play.',
  lowStorage: 'Storage is almost full',
  lowStorageMessage: 'Less than 200 MB is free, so a new recording may not save.',
  microphoneDenied: "Yardsong can't hear",
  microphoneDeniedMessage:
    'Allow the microphone in your settings to identify birds. Recordings stay on your phone.',
  outcomes: {
    tooShort: 'Recording too short',
    saveFailed: "We couldn't save that recording. Check your free space and try again.",
    startFailed: "We couldn't start recording. Another app may be using the microphone.",
  },
};
