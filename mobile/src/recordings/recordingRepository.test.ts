import { buildRecording, storeRecording } from '../../test/factories';
import { buildAudioBytes } from '../../test/fakeAudio';
import { createFakeServices } from '../../test/fakeServices';
import { createRecordingRepository } from './recordingRepository';

const SOURCE_URI = 'file:///temporary/capture.m4a';

let services;
let disk;

beforeEach(() => {
  services = createFakeServices();
  disk = services.disk;
  disk.files.set(SOURCE_URI, buildAudioBytes());
});

async function loadRepository(repositoryServices = services) {
  const repository = createRecordingRepository(repositoryServices);
  await repository.loadRecordings();
  return repository;
}

async function readAfterRelaunch() {
  return (await loadRepository(createFakeServices(disk))).getState().recordings;
}

/** Runs `operation` up to its first call of `methodName`, which never returns. */
function endProcessAt(service, methodName, operation) {
  return new Promise((resolve) => {
    service[methodName] = () => new Promise(() => resolve(undefined));
    operation();
  });
}

describe('addRecording', () => {
  it('inserts by time of recording, newest first', async () => {
    const oldest = storeRecording(disk, { createdAt: '2026-01-01T00:00:00.000Z' });
    const newest = storeRecording(disk, { createdAt: '2026-03-01T00:00:00.000Z' });
    const added = buildRecording({ createdAt: '2026-02-01T00:00:00.000Z' });
    const repository = await loadRepository();
    await repository.addRecording(added, SOURCE_URI);
    expect(repository.getState().recordings).toEqual([newest, added, oldest]);
  });

  it('rejects an id that exists', async () => {
    const recording = storeRecording(disk);
    const repository = await loadRepository();
    await expect(repository.addRecording(recording, SOURCE_URI)).rejects.toThrow('already exists');
  });

  it('leaves no recording when the process ends before the move', async () => {
    const repository = await loadRepository();
    await endProcessAt(services.fileStorage, 'moveFile', () =>
      repository.addRecording(buildRecording(), SOURCE_URI),
    );
    expect(await readAfterRelaunch()).toEqual([]);
  });

  it('keeps the whole recording when the process ends after the move', async () => {
    const recording = storeRecording(disk, { note: 'By the feeder' });
    disk.values.set(`recording:${recording.id}`, JSON.stringify({ state: 'saving', recording }));
    expect(await readAfterRelaunch()).toEqual([recording]);
  });

  it('leaves no recording when a failed move has created the destination file', async () => {
    const repository = await loadRepository();
    services.fileStorage.moveFile = async (_sourceUri, destinationUri) => {
      disk.files.set(destinationUri, new Uint8Array(10));
      throw new Error('Disk full');
    };
    await expect(repository.addRecording(buildRecording(), SOURCE_URI)).rejects.toThrow('full');
    expect(await readAfterRelaunch()).toEqual([]);
  });
});

describe('addRecording with the id of a deleted recording', () => {
  let recording;
  let repository;

  beforeEach(async () => {
    recording = storeRecording(disk);
    repository = await loadRepository();
    await repository.deleteRecording(recording.id);
  });

  it('keeps the deletion when the move fails', async () => {
    jest.spyOn(services.fileStorage, 'moveFile').mockRejectedValue(new Error('I/O error'));
    await expect(repository.addRecording(recording, SOURCE_URI)).rejects.toThrow('I/O error');
    expect(await repository.wasDeleted(recording.id)).toBe(true);
  });

  it('keeps the deletion when the process ends before the move', async () => {
    await endProcessAt(services.fileStorage, 'moveFile', () =>
      repository.addRecording(recording, SOURCE_URI),
    );
    const relaunchedRepository = await loadRepository(createFakeServices(disk));
    expect(await relaunchedRepository.wasDeleted(recording.id)).toBe(true);
  });
});

describe('updateRecording', () => {
  it('applies both of two concurrent updates', async () => {
    const { id } = storeRecording(disk);
    const repository = await loadRepository();
    await Promise.all([
      repository.updateRecording(id, { note: 'Dawn' }),
      repository.updateRecording(id, { confirmedSpeciesId: 'blujay' }),
    ]);
    expect(await readAfterRelaunch()).toMatchObject([
      { note: 'Dawn', confirmedSpeciesId: 'blujay' },
    ]);
  });

  it('rejects a note of 501 characters', async () => {
    const { id } = storeRecording(disk);
    const repository = await loadRepository();
    await expect(repository.updateRecording(id, { note: 'x'.repeat(501) })).rejects.toThrow('note');
  });

  it('does not restore a deleted recording', async () => {
    const { id } = storeRecording(disk);
    const repository = await loadRepository();
    await repository.deleteRecording(id);
    await repository.updateRecording(id, { note: 'Late' });
    expect(await readAfterRelaunch()).toEqual([]);
  });
});

describe('deleteRecording', () => {
  it('finishes at relaunch when the process ends before the file is removed', async () => {
    const recording = storeRecording(disk);
    const repository = await loadRepository();
    await endProcessAt(services.fileStorage, 'deleteFile', () =>
      repository.deleteRecording(recording.id),
    );
    expect(await readAfterRelaunch()).toEqual([]);
    expect(disk.files.has(repository.getAudioUri(recording))).toBe(false);
  });
});

describe('batchNotifications', () => {
  it('notifies of each change again after the task has failed', async () => {
    const { id } = storeRecording(disk);
    const repository = await loadRepository();
    const batch = repository.batchNotifications(() => Promise.reject(new Error('Cancelled')));
    await expect(batch).rejects.toThrow('Cancelled');
    const listener = jest.fn();
    repository.subscribe(listener);
    await repository.updateRecording(id, { note: 'Dawn' });
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('loadRecordings', () => {
  it('reports a failed read as an error, not as an empty library', async () => {
    storeRecording(disk);
    jest.spyOn(services.keyValueStorage, 'multiGet').mockRejectedValue(new Error('I/O error'));
    const repository = createRecordingRepository(services);
    await expect(repository.loadRecordings()).rejects.toThrow('I/O error');
    expect(repository.getState().status).toBe('failed');
  });

  it('recovers audio that has no entry, with its source and duration', async () => {
    const { id } = storeRecording(disk, { source: 'import', durationSec: 12 });
    disk.values.clear();
    expect(await readAfterRelaunch()).toMatchObject([
      { id, source: 'import', durationSec: 12, status: 'pending' },
    ]);
  });

  it('loads the other recordings beside a corrupt entry', async () => {
    const intact = storeRecording(disk);
    disk.values.set(`recording:${storeRecording(disk).id}`, '{"state":"sav');
    expect(await readAfterRelaunch()).toContainEqual(intact);
  });

  it('keeps the text of a corrupt entry', async () => {
    const { id } = storeRecording(disk);
    disk.values.set(`recording:${id}`, '{"note":"By the fee');
    await loadRepository();
    expect(disk.values.get(`unreadableRecording:${id}`)).toBe('{"note":"By the fee');
  });

  it('keeps a recording whose file is missing', async () => {
    const recording = storeRecording(disk);
    disk.files.clear();
    expect(await readAfterRelaunch()).toEqual([recording]);
  });

  it('resolves audio in the new documents directory after an update', async () => {
    const recording = storeRecording(disk);
    disk.documentsUri = 'file:///new-container';
    const repository = await loadRepository();
    expect(repository.getAudioUri(repository.getRecording(recording.id))).toBe(
      `file:///new-container/recordings/phone-${recording.id}.m4a`,
    );
  });
});
