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

type StoreName = 'files' | 'values';

function queryStore(page: Page, storeName: StoreName, method: 'getAll' | 'getAllKeys') {
  return page.evaluate(
    async (query) => {
      const getResult = <Result>(request: IDBRequest<Result>) =>
        new Promise<Result>((resolve, reject) => {
          request.onsuccess = () => resolve(request.result);
          request.onerror = () => reject(request.error);
        });
      const database = await getResult(indexedDB.open(`yardsong-${query.storeName}`));
      const store = database.transaction(query.storeName).objectStore(query.storeName);
      return (await getResult(store[query.method]())).map(String);
    },
    { storeName, method },
  );
}

/** Returns the URIs of the stored files, or the keys of the key-value storage. */
export function readStorageKeys(page: Page, storeName: StoreName) {
  return queryStore(page, storeName, 'getAllKeys');
}

/** Returns the values of the key-value storage that contain `text`. */
export async function findStoredValues(page: Page, text: string) {
  const values = await queryStore(page, 'values', 'getAll');
  return values.filter((value) => value.includes(text));
}
