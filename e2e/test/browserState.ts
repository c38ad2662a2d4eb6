import type { Page } from '@playwright/test';

/** Returns an array that receives the volume of each sound that the loaded page starts. */
export async function monitorPlayback(page: Page) {
  const volumes: number[] = [];
  await page.exposeFunction('reportPlayback', (volume: number) => volumes.push(volume));
  await page.evaluate(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      Reflect.get(window, 'reportPlayback')(this.volume);
      return play.call(this);
    };
  });
  return volumes;
}

/** Returns the URIs of the stored files, or the keys of the key-value storage. */
export function readStorageKeys(page: Page, storeName: 'files' | 'values') {
  return page.evaluate(async (name) => {
    const getResult = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });
    const database = await getResult(indexedDB.open(`yardsong-${name}`));
    return (await getResult(database.transaction(name).objectStore(name).getAllKeys())).map(String);
  }, storeName);
}
