import { UNREADABLE_TEXT } from './environment';
import { listAllowedValues, type ExpectedRecording, type ModelValues } from './libraryModel';
import type { Context } from './operations';

function getLibrary({ runtime }: Context) {
  const { recordings } = runtime.recordingRepository.getState();
  const { contributions } = runtime.contributionRepository.getState();
  return { recordings, contributions };
}

function findActual(context: Context, expected: ExpectedRecording) {
  const { recordings, contributions } = getLibrary(context);
  const recording = recordings.find((actual) => context.model.findRecording(actual) === expected);
  const contribution = contributions.find(({ recordingId }) => recordingId === recording?.id);
  return { recording, contribution };
}

function readValues(context: Context, expected: ExpectedRecording): ModelValues {
  const { recording, contribution } = findActual(context, expected);
  if (!recording) {
    return { isPresent: false };
  }
  return {
    isPresent: true,
    hasMatches: recording.matches.length > 0,
    note: recording.note,
    confirmedSpeciesId: recording.confirmedSpeciesId,
    archiveConsent: contribution?.archiveConsent,
  };
}

/** No acknowledged recording, edit or consent is lost, and no deleted recording returns. */
function* findLostWrites(context: Context) {
  for (const [index, expected] of context.model.recordings.entries()) {
    for (const [field, value] of Object.entries(readValues(context, expected))) {
      const allowedValues = listAllowedValues(expected, field as keyof ModelValues);
      if (allowedValues && !allowedValues.includes(value)) {
        yield `Recording ${index} has ${field} ${value}, expected ${allowedValues.map(String)}`;
      }
    }
  }
}

function* findPartialRecordings(context: Context) {
  const { disk, model, runtime } = context;
  for (const recording of getLibrary(context).recordings) {
    const expected = model.findRecording(recording);
    const audio = disk.files.get(runtime.recordingRepository.getAudioUri(recording));
    if (!expected) {
      yield `${recording.filePath} has lost its date, duration or position`;
    } else if (!audio || Buffer.compare(audio, expected.audio) !== 0) {
      yield `${recording.filePath} is missing or has other audio`;
    }
  }
  if (![...disk.values.values()].includes(UNREADABLE_TEXT)) {
    yield 'The text of the unreadable entry is lost';
  }
}

function* findOrphans(context: Context) {
  const { recordings, contributions } = getLibrary(context);
  const audioUris = recordings.map(context.runtime.recordingRepository.getAudioUri);
  for (const fileUri of context.disk.files.keys()) {
    if (!audioUris.includes(fileUri)) {
      yield `File ${fileUri} belongs to no recording`;
    }
  }
  const listedKeys = [
    ...recordings.map(({ id }) => `recording:${id}`),
    ...contributions.map(({ id }) => `contribution:${id}`),
  ];
  for (const [key, text] of context.disk.values) {
    const isUnlisted = /^(recording|contribution):/.test(key) && !listedKeys.includes(key);
    if (isUnlisted && JSON.parse(text).state !== 'deleted') {
      yield `Key ${key} is stored but not listed`;
    }
  }
}

/** A failed analysis is not stuck, because the user can repeat it. */
function* findStuckStates(context: Context) {
  const { recordings, contributions } = getLibrary(context);
  for (const { filePath, status } of recordings) {
    if (status !== 'analysed' && status !== 'failed') {
      yield `${filePath} is still ${status}`;
    }
  }
  for (const { id, state } of contributions) {
    if (state !== 'sent') {
      yield `Contribution ${id} is still ${state}`;
    }
  }
  for (const { fileName, isAcknowledged } of context.watchCopies) {
    if (!isAcknowledged) {
      yield `${fileName} is still on the watch`;
    }
  }
}

function* findInconsistentUploads(context: Context) {
  for (const [index, expected] of context.model.recordings.entries()) {
    const requests = context.server.listRequests(expected.audio);
    const { contribution } = findActual(context, expected);
    if (contribution?.state === 'sent' && requests.length === 0) {
      yield `Recording ${index} is listed as sent but never reached the server`;
    }
    // Deletion also removes the record of an upload whose response was lost. After a restore, the
    // user is asked for consent again.
    const wasDeleted = expected.writes.some(({ values }) => values.isPresent === false);
    for (const field of wasDeleted ? ['id'] : ['id', 'archiveConsent']) {
      const values = new Set(requests.concat(contribution ?? []).map((fields) => fields[field]));
      if (values.size > 1) {
        yield `Recording ${index} was contributed with more than one ${field}: ${[...values]}`;
      }
    }
  }
}

/** Returns one line for each broken invariant. The app must be idle and online. */
export function listViolations(context: Context): string[] {
  return [
    ...findLostWrites(context),
    ...findPartialRecordings(context),
    ...findOrphans(context),
    ...findStuckStates(context),
    ...findInconsistentUploads(context),
  ];
}
