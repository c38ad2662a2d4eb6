import { Asset } from 'expo-asset';

/** Returns the file URI of a `require()` result. Android first copies the asset out of the APK. */
export async function getAssetUri(moduleId: number): Promise<string> {
  const { localUri, name } = await Asset.fromModule(moduleId).downloadAsync();
  if (localUri === null) {
    throw new Error(`The asset ${name} has no local file`);
  }
  return localUri;
}
