import { logError } from '../logging/logError';
import { createSerialQueue } from '../state/serialQueue';
import { createStore, type LoadStatus, type ReadonlyStore } from '../state/store';
import type { KeyValueStorage } from '../storage/keyValueStorage';
import { parseJson, readByPrefix } from '../storage/storedJson';
import type { Contribution } from '../types/contribution';
import { contributionSchema } from './contributionSchema';

const KEY_PREFIX = 'contribution:';

export type ContributionsState = {
  status: LoadStatus;
  /** In the order in which they were queued. */
  contributions: readonly Contribution[];
};

export type ContributionRepository = ReadonlyStore<ContributionsState> & {
  /** Does nothing after the first success. */
  loadContributions: () => Promise<void>;
  /** Does nothing when the recording already has a contribution. */
  addContribution: (contribution: Contribution) => Promise<void>;
  /** Applies `update` to the current value. Resolves to undefined when `id` has been removed. */
  updateContribution: (
    id: string,
    update: (contribution: Contribution) => Contribution,
  ) => Promise<Contribution | undefined>;
  removeContributions: (predicate: (contribution: Contribution) => boolean) => Promise<void>;
};

/** A damaged entry stays in storage and is not listed. */
function parseContribution(text: string | null): Contribution | undefined {
  const { data, error } = contributionSchema.safeParse(parseJson(text));
  if (error) {
    logError(error);
  }
  return data;
}

export function createContributionRepository(storage: KeyValueStorage): ContributionRepository {
  const store = createStore<ContributionsState>({ status: 'loading', contributions: [] });
  const runSerially = createSerialQueue();

  function getContributions(): readonly Contribution[] {
    return store.getState().contributions;
  }

  function setContributions(contributions: readonly Contribution[]): void {
    store.setState({ status: 'ready', contributions });
  }

  function writeContribution(contribution: Contribution): Promise<void> {
    return storage.setItem(KEY_PREFIX + contribution.id, JSON.stringify(contribution));
  }

  async function loadContributions(): Promise<void> {
    if (store.getState().status === 'ready') {
      return;
    }
    try {
      const entries = await readByPrefix(storage, KEY_PREFIX, parseContribution);
      const contributions = [...entries.values()].filter((entry) => entry !== undefined);
      contributions.sort((left, right) => (left.queuedAt < right.queuedAt ? -1 : 1));
      setContributions(contributions);
    } catch (error) {
      store.setState({ status: 'failed', contributions: [] });
      throw error;
    }
  }

  async function addContribution(contribution: Contribution): Promise<void> {
    await loadContributions();
    const isDuplicate = getContributions().some(
      ({ id, recordingId }) => id === contribution.id || recordingId === contribution.recordingId,
    );
    if (!isDuplicate) {
      await writeContribution(contribution);
      setContributions([...getContributions(), contribution]);
    }
  }

  async function updateContribution(
    id: string,
    update: (contribution: Contribution) => Contribution,
  ): Promise<Contribution | undefined> {
    const previous = getContributions().find((contribution) => contribution.id === id);
    if (!previous) {
      return undefined;
    }
    const next = update(previous);
    await writeContribution(next);
    setContributions(getContributions().map((other) => (other === previous ? next : other)));
    return next;
  }

  async function removeContributions(
    predicate: (contribution: Contribution) => boolean,
  ): Promise<void> {
    for (const contribution of getContributions().filter(predicate)) {
      await storage.removeItem(KEY_PREFIX + contribution.id);
      setContributions(getContributions().filter((other) => other !== contribution));
    }
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    loadContributions: () => runSerially(loadContributions),
    addContribution: (contribution) => runSerially(() => addContribution(contribution)),
    updateContribution: (id, update) => runSerially(() => updateContribution(id, update)),
    removeContributions: (predicate) => runSerially(() => removeContributions(predicate)),
  };
}
