import { createStore, del, get, getMany, keys, set } from 'idb-keyval';

import type { KeyValueStorage } from '../../../mobile/src/storage/keyValueStorage';

/** On IndexedDB, because 5,000 recordings exceed the 5 MB quota of localStorage. */
export function createKeyValueStorage(): KeyValueStorage {
  const store = createStore('yardsong-values', 'values');
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
    getAllKeys: () => keys<string>(store),
    async multiGet(requestedKeys) {
      const values = await getMany<string | undefined>([...requestedKeys], store);
      return requestedKeys.map((key, index) => [key, values[index] ?? null] as const);
    },
  };
}
