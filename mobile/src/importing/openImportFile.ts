import type { AudioInfo } from '../audio/audioDecoder';
import { MAX_SAMPLE_RATE_HZ, MIN_SAMPLE_RATE_HZ } from '../audio/resampler';
import { MIN_RECORDING_SEC } from '../constants/limits';
import { logError } from '../logging/logError';
import type { PickedFile } from '../types/device';
import type { Services } from '../types/services';
import { ImportError, throwDamagedError } from './importError';
import { readContainer } from './readContainer';
import { suggestDate } from './suggestDate';

const MAX_IMPORT_SEC = 600;
const MAX_CHANNEL_COUNT = 2;

export type ImportFile = {
  /** A temporary file that the caller deletes. */
  fileUri: string;
  name: string;
  durationSec: number;
  suggestedDate: Date;
};

function checkAudioInfo({ durationSec, sampleRateHz, channelCount }: AudioInfo): void {
  if (!(durationSec > 0)) {
    throw new ImportError('damaged');
  }
  if (sampleRateHz < MIN_SAMPLE_RATE_HZ || sampleRateHz > MAX_SAMPLE_RATE_HZ) {
    throw new ImportError('unsupportedSampleRate');
  }
  if (channelCount > MAX_CHANNEL_COUNT) {
    throw new ImportError('tooManyChannels');
  }
  if (durationSec < MIN_RECORDING_SEC) {
    throw new ImportError('tooShort');
  }
  // Whole seconds, because an encoder pads a file of exactly ten minutes.
  if (Math.floor(durationSec) > MAX_IMPORT_SEC) {
    throw new ImportError('tooLong');
  }
}

/** Validates `pickedFile` from its headers, without decoding it. A rejection deletes the file. */
export async function openImportFile(
  services: Pick<Services, 'audioDecoder' | 'createUuid' | 'fileStorage'>,
  pickedFile: PickedFile,
): Promise<ImportFile> {
  const { audioDecoder, createUuid, fileStorage } = services;
  const { name, sizeBytes } = pickedFile;
  let { fileUri } = pickedFile;
  try {
    if (sizeBytes === 0) {
      throw new ImportError('empty');
    }
    const reader = await fileStorage.openReader(fileUri);
    const container = await readContainer(reader, sizeBytes).finally(() => reader.close());
    // The iOS decoder trusts the extension, which may be wrong or missing.
    const renamedUri = fileStorage.getTemporaryUri(`${createUuid()}.${container.format}`);
    await fileStorage.moveFile(fileUri, renamedUri);
    fileUri = renamedUri;
    const audioInfo = await audioDecoder.readAudioInfo(fileUri).catch(throwDamagedError);
    checkAudioInfo(audioInfo);
    const suggestedDate = suggestDate(name, container.createdAt, new Date());
    return { fileUri, name, durationSec: audioInfo.durationSec, suggestedDate };
  } catch (error) {
    await fileStorage.deleteFile(fileUri).catch(logError);
    throw error;
  }
}
