import type { KeyValueStorage } from './keyValueStorage';
import { splitIntoBatches } from './splitIntoBatches';

/** Each batch is parsed in a task of its own, which keeps the JS thread responsive. */
const BATCH_SIZE = 250;

/** Returns undefined for text that is not JSON, which every parser of stored values rejects. */
export function parseJson(text: string | null): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}

export function isJsonObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Parses the value of every key that starts with `prefix`. Maps the rest of the key to the result. */
export async function readByPrefix<Value>(
  storage: KeyValueStorage,
  prefix: string,
  parseValue: (text: string | null) => Value,
): Promise<Map<string, Value>> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const values = new Map<string, Value>();
  for (const batch of splitIntoBatches(keys, BATCH_SIZE)) {
    const pairs = await storage.multiGet(batch);
    pairs.forEach(([key, text]) => values.set(key.slice(prefix.length), parseValue(text)));
  }
  return values;
}
