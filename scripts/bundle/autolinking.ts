import { z } from 'zod';

import type { Platform } from './checkExport';
import { runExpo } from './runExpo';

/** The app crashes at launch without either. */
const REQUIRED_MODULES = ['onnxruntime-react-native', 'yardsong-audio'];
const EXPO_PLATFORMS: Record<Platform, string> = { ios: 'apple', android: 'android' };

const expoModulesSchema = z.object({ modules: z.array(z.object({ packageName: z.string() })) });
const reactNativeConfigSchema = z.object({ dependencies: z.record(z.string(), z.unknown()) });

async function queryAutolinking(command: string, platformName: string): Promise<unknown> {
  return JSON.parse(await runExpo('autolinking', [command, '--json', '--platform', platformName]));
}

/** Returns the Expo modules and React Native libraries that CocoaPods or Gradle would link. */
export async function listLinkedModules(platform: Platform): Promise<string[]> {
  const { modules } = expoModulesSchema.parse(
    await queryAutolinking('resolve', EXPO_PLATFORMS[platform]),
  );
  const { dependencies } = reactNativeConfigSchema.parse(
    await queryAutolinking('react-native-config', platform),
  );
  return [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)];
}

export function checkAutolinking(platform: Platform, linkedModules: string[]): void {
  const missingModule = REQUIRED_MODULES.find((name) => !linkedModules.includes(name));
  if (missingModule !== undefined) {
    throw new Error(
      `Autolinking does not list ${missingModule} for ${platform}. Run npm ci, which applies patches/.`,
    );
  }
}
