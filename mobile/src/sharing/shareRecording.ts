import { AUDIO_MIME_TYPES, getAudioFormat } from '../audio/audioFormat';
import { formatDate } from '../i18n/format';
import { recordingText } from '../i18n/recordingText';
import type { RecordingRepository } from '../recordings/recordingRepository';
import { findPrimarySpecies } from '../recordings/recordingSummary';
import type { Recording } from '../types/recording';
import type { Services } from '../types/services';

type Dependencies = Pick<Services, 'fileStorage' | 'shareSheet'> & {
  recordingRepository: RecordingRepository;
};

export async function shareRecording(
  { fileStorage, recordingRepository, shareSheet }: Dependencies,
  recording: Recording,
): Promise<void> {
  const date = formatDate(recording.createdAt);
  const speciesName = findPrimarySpecies(recording)?.commonName;
  const format = getAudioFormat(recording.filePath);
  const baseName = `Yardsong ${speciesName ?? ''} ${date}`.replaceAll("'", '').replace(/\W+/g, '-');
  // The copy stays until the next launch, because the receiving app reads it after the sheet closes.
  const fileUri = fileStorage.getTemporaryUri(`${baseName}.${format}`);
  await fileStorage.copyFile(recordingRepository.getAudioUri(recording), fileUri);
  await shareSheet.shareFile({
    fileUri,
    mimeType: AUDIO_MIME_TYPES[format],
    caption: recordingText.formatShareCaption(date, speciesName),
  });
}
