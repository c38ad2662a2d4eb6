module.exports = {
  dependencies: {
    // Its Android stub does not compile. modules/yardsong-wear receives files from Wear OS.
    'react-native-watch-connectivity': { platforms: { android: null } },
  },
};
