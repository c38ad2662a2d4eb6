// The Wear OS app must share the phone app's application id, signature and icon, so it is built as
// a module of the generated Android project. Its source stays in watch/wear.
const { cp, readdir } = require('node:fs/promises');
const path = require('node:path');

const { withFinalizedMod, withSettingsGradle } = require('expo/config-plugins');

const INCLUDE_STATEMENTS = `
include ':wear'
project(':wear').projectDir = new File(rootDir, '../../watch/wear')
`;

function withWearModule(config) {
  return withSettingsGradle(config, (modConfig) => {
    if (!modConfig.modResults.contents.includes(INCLUDE_STATEMENTS)) {
      modConfig.modResults.contents += INCLUDE_STATEMENTS;
    }
    return modConfig;
  });
}

async function copyLauncherIcon(modConfig) {
  const { platformProjectRoot } = modConfig.modRequest;
  const phoneResources = path.join(platformProjectRoot, 'app/src/main/res');
  const wearResources = path.join(platformProjectRoot, 'wear-res');
  const mipmapNames = (await readdir(phoneResources)).filter((name) => name.startsWith('mipmap-'));
  // colors.xml holds the background of the adaptive icon.
  for (const name of [...mipmapNames, 'values/colors.xml']) {
    await cp(path.join(phoneResources, name), path.join(wearResources, name), { recursive: true });
  }
  return modConfig;
}

module.exports = function withWearApp(config) {
  // A finalized mod runs after Expo has generated the phone's icons.
  return withFinalizedMod(withWearModule(config), ['android', copyLauncherIcon]);
};
