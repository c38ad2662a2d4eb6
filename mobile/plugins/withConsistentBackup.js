// A system backup must hold a recording's audio file and its AsyncStorage record together, or
// neither. iOS backs up the audio but by default not AsyncStorage. Android's cloud backup stops at
// 25 MB and would restore a stale library, so it is off; a phone-to-phone transfer copies both.
module.exports = function withConsistentBackup(config) {
  return {
    ...config,
    ios: {
      ...config.ios,
      infoPlist: { ...config.ios.infoPlist, RCTAsyncStorageExcludeFromBackup: false },
    },
    android: { ...config.android, allowBackup: false },
  };
};
