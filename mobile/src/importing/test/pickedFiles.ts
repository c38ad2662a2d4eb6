import type { FakeServices } from '../../../test/fakeServices';
import { encodeWav } from '../../audio/wav';

export function buildWavBytes(durationSec: number, sampleRateHz = 8000) {
  return encodeWav({ samples: new Float32Array(durationSec * sampleRateHz), sampleRateHz });
}

/** Sets the file that the picker returns next. */
export function setPickedFile(
  { device, disk, fileStorage }: FakeServices,
  bytes: Uint8Array,
  name = 'Garden.wav',
) {
  const fileUri = fileStorage.getTemporaryUri(name);
  disk.files.set(fileUri, bytes);
  device.pickedFile = { fileUri, name, sizeBytes: bytes.length };
}
