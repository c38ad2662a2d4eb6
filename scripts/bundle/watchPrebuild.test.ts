import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { listLinkedModules } from './autolinking';
import { prebuildTemporaryCopy } from './test/prebuild';

let project;

beforeAll(async () => {
  project = await prebuildTemporaryCopy();
});

afterAll(() => project?.removeCopy());

describe('the Apple Watch app', () => {
  let xcodeProject;

  beforeAll(async () => {
    xcodeProject = await project.readProjectFile('ios/Yardsong.xcodeproj/project.pbxproj');
  });

  function getWatchSetting(name) {
    const settings = xcodeProject.split('buildSettings').find((text) => text.includes('watchos;'));
    return settings.match(new RegExp(`\\s${name} = "?(.*?)"?;`))[1];
  }

  it('is embedded in the phone app', () => {
    expect(xcodeProject).toContain('YardsongWatch.app in Embed Watch Content');
  });

  it('is built from watch/apple', () => {
    expect(xcodeProject).toContain('path = ../../watch;');
    expect(xcodeProject).toMatch(/fileSystemSynchronizedGroups = \(\s*\w+ \/\* apple \*\//);
  });

  it('names the phone app as its companion', () => {
    expect(getWatchSetting('INFOPLIST_KEY_WKCompanionAppBundleIdentifier')).toBe(
      'app.yardsong.mobile',
    );
  });

  it("has a bundle identifier under the phone app's", () => {
    expect(getWatchSetting('PRODUCT_BUNDLE_IDENTIFIER')).toBe('app.yardsong.mobile.watchkitapp');
  });

  it('has the version of the phone app', async () => {
    const { expo } = JSON.parse(await project.readProjectFile('app.json'));
    expect(getWatchSetting('MARKETING_VERSION')).toBe(expo.version);
  });

  it.each(['NSMicrophoneUsageDescription', 'UIBackgroundModes'])('declares %s', async (key) => {
    const infoPlist = await project.readProjectFile(`ios/${getWatchSetting('INFOPLIST_FILE')}`);
    expect(infoPlist).toContain(`<key>${key}</key>`);
  });

  it('has an icon', async () => {
    const iconSetPath = '../watch/apple/Assets.xcassets/AppIcon.appiconset/Contents.json';
    expect(await project.readProjectFile(iconSetPath)).toContain('watchos');
  });
});

describe('the Wear OS app', () => {
  let settings;

  beforeAll(async () => {
    settings = await project.readProjectFile('android/settings.gradle');
  });

  it('is a module of the Android project', () => {
    expect(settings).toMatch(/^include ':wear'$/m);
  });

  it("takes the phone app's application id", async () => {
    const [, moduleDirectory] = settings.match(/':wear'\)\.projectDir = .*rootDir, '(.*)'/);
    expect(await project.readProjectFile(`android/${moduleDirectory}/build.gradle`)).toContain(
      'applicationId phoneApp.defaultConfig.applicationId',
    );
  });

  it.each([
    'mipmap-anydpi-v26/ic_launcher.xml',
    'mipmap-xhdpi/ic_launcher_foreground.webp',
    'values/colors.xml',
  ])("has the phone app's icon resource %s", async (resourcePath) => {
    expect(await project.readProjectFile(`android/wear-res/${resourcePath}`)).toBe(
      await project.readProjectFile(`android/app/src/main/res/${resourcePath}`),
    );
  });

  it('has its receiver linked into the phone app', async () => {
    expect(await listLinkedModules('android')).toContain('yardsong-wear');
  });
});
