import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { runExpo } from './runExpo';
import { prebuildTemporaryCopy } from './test/prebuild';

let project;
let manifest;
let infoPlist;

function findAll(text, pattern) {
  return [...text.matchAll(pattern)].map(([, value]) => value).sort();
}

beforeAll(async () => {
  project = await prebuildTemporaryCopy({
    APP_VARIANT: 'production',
    EXPO_PUBLIC_API_URL: 'https://api.example',
  });
  manifest = await project.readProjectFile('android/app/src/main/AndroidManifest.xml');
  infoPlist = (await project.readProjectFile('ios/Yardsong/Info.plist')).replaceAll(/>\s+</g, '><');
});

afterAll(() => project?.removeCopy());

describe('the Android project', () => {
  it('requests only the permissions that the app uses', () => {
    expect(findAll(manifest, /android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
  });

  it.each([
    'ACCESS_FINE_LOCATION',
    'ACCESS_WIFI_STATE',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
  ])("removes %s from the libraries' manifests", (permission) => {
    expect(manifest).toMatch(new RegExp(`${permission}"[^>]*tools:node="remove"`));
  });

  it('declares no background audio service', () => {
    expect(manifest).not.toContain('expo.modules.audio.service');
  });

  it('keeps both audio and records out of the cloud backup', () => {
    expect(manifest).toContain('android:allowBackup="false"');
  });

  it('keeps its activity, and so a capture, through rotation and a theme change', () => {
    expect(manifest).toMatch(/android:configChanges="[^"]*orientation[^"]*uiMode/);
  });

  it("raises AsyncStorage's size limit", async () => {
    expect(await project.readProjectFile('android/gradle.properties')).toMatch(
      /^AsyncStorage_db_size_in_MB=512$/m,
    );
  });

  it('stores native libraries uncompressed, so that they are aligned to 16 KB pages', async () => {
    expect(await project.readProjectFile('android/gradle.properties')).toMatch(
      /^expo.useLegacyPackaging=false$/m,
    );
  });
});

describe('the iOS project', () => {
  it('has only the purpose strings that the App Store requires', () => {
    expect(findAll(infoPlist, /<key>NS(\w+)UsageDescription</g)).toEqual([
      // expo-dev-client removes this one from release builds in a build phase.
      'LocalNetwork',
      'LocationWhenInUse',
      'Microphone',
      // Never requested, but expo-location links CoreMotion and an upload fails without it.
      'Motion',
    ]);
  });

  it('asks for the approximate location', () => {
    expect(infoPlist).toContain('<key>NSLocationDefaultAccuracyReduced</key><true/>');
  });

  it('uses the scene life cycle', () => {
    expect(infoPlist).toContain('EXExpoAppSceneDelegate');
  });

  it('has no background mode', () => {
    expect(infoPlist).not.toContain('UIBackgroundModes');
  });

  it('backs up the records together with the audio', () => {
    expect(infoPlist).toContain('<key>RCTAsyncStorageExcludeFromBackup</key><false/>');
  });

  it('follows the system theme', () => {
    expect(infoPlist).toContain('<key>UIUserInterfaceStyle</key><string>Automatic</string>');
  });

  it('targets phones and tablets', async () => {
    expect(await project.readProjectFile('ios/Yardsong.xcodeproj/project.pbxproj')).toContain(
      'TARGETED_DEVICE_FAMILY = "1,2"',
    );
  });
});

it.each(['', 'http://api.example'])(
  'refuses a release build with EXPO_PUBLIC_API_URL="%s"',
  async (apiUrl) => {
    const environment = { APP_VARIANT: 'production', EXPO_PUBLIC_API_URL: apiUrl };

    await expect(runExpo('cli', ['config'], { environment })).rejects.toThrow(
      'A release build needs EXPO_PUBLIC_API_URL',
    );
  },
);
