import { z } from 'zod';

import { MAX_CONTRIBUTOR_NAME_LENGTH } from '../constants/limits';
import { createSerialQueue } from '../state/serialQueue';
import { createStore, type ReadonlyStore } from '../state/store';
import { parseJson } from '../storage/storedJson';
import type { Services } from '../types/services';

const SETTINGS_KEY = 'settings';

/** A missing or damaged field takes its default and leaves the other fields as they are. */
const settingsSchema = z.object({
  birdSafe: z.boolean().catch(true),
  useLocation: z.boolean().catch(false),
  contributorName: z.string().max(MAX_CONTRIBUTOR_NAME_LENGTH).optional().catch(undefined),
  installId: z.uuid().optional().catch(undefined),
  hasOfferedLocation: z.boolean().catch(false),
  confirmedHeadsets: z.array(z.object({ id: z.string(), name: z.string() })).catch([]),
});

export type Settings = z.infer<typeof settingsSchema> & { installId: string };

export type SettingsStore = ReadonlyStore<Settings> & {
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
};

export async function loadSettingsStore({
  keyValueStorage,
  createUuid,
}: Pick<Services, 'keyValueStorage' | 'createUuid'>): Promise<SettingsStore> {
  const storedValue = parseJson(await keyValueStorage.getItem(SETTINGS_KEY));
  const storedSettings = settingsSchema.safeParse(storedValue).data ?? settingsSchema.parse({});
  const store = createStore<Settings>({
    ...storedSettings,
    installId: storedSettings.installId ?? createUuid(),
  });
  const runSerially = createSerialQueue();

  function updateSettings(changes: Partial<Settings>): Promise<void> {
    return runSerially(async () => {
      const settings = { ...store.getState(), ...changes };
      await keyValueStorage.setItem(SETTINGS_KEY, JSON.stringify(settings));
      store.setState(settings);
    });
  }

  if (storedSettings.installId === undefined) {
    await updateSettings({ installId: store.getState().installId });
  }
  return { getState: store.getState, subscribe: store.subscribe, updateSettings };
}
