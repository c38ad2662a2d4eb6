import { type ReactNode, useState } from 'react';

import { useStore } from '../../../mobile/src/hooks/useStore';
import { logError } from '../../../mobile/src/logging/logError';
import { saveChosenFile } from '../device/audioSource';
import { AUDIO_FILE_TYPES, chooseFile } from '../device/chooseFile';
import type { PanelProps } from '../previewEnvironment';
import { Button, Section } from './controls';

export function MicrophoneSection({ device, starterClips }: PanelProps): ReactNode {
  const settings = useStore(device.settings);
  const [fileStatus, setFileStatus] = useState('');
  const sources = [
    ...starterClips.map(({ file, label }) => ({ audioSource: file, label })),
    { audioSource: 'microphone', label: 'Real microphone' },
    { audioSource: 'silence', label: 'Silence' },
  ];

  function selectSource(audioSource: string): void {
    setFileStatus('');
    device.updateSettings({ audioSource });
    // The app reads the permission again, since the browser's applies to the real microphone only.
    device.visibility.setState('foreground');
  }

  async function selectFile(): Promise<void> {
    const file = await chooseFile(AUDIO_FILE_TYPES);
    if (!file) {
      return;
    }
    try {
      await saveChosenFile(file);
      selectSource('chosenFile');
      setFileStatus(`The microphone hears ${file.name}.`);
    } catch (error) {
      logError(error);
      setFileStatus(`${file.name} can't be played. Choose an M4A, MP3, WAV or FLAC file.`);
    }
  }

  return (
    <Section
      title="What the microphone hears"
      hint="No bird nearby? Pick a demo bird, then record in the app for about 10 seconds. It plays straight into the microphone, so you won't hear it yet."
    >
      <div className="panel-grid">
        {sources.map(({ audioSource, label }) => (
          <Button
            key={audioSource}
            aria-pressed={audioSource === settings.audioSource}
            onClick={() => selectSource(audioSource)}
          >
            {label}
          </Button>
        ))}
        <Button
          aria-pressed={settings.audioSource === 'chosenFile'}
          onClick={() => void selectFile()}
        >
          Audio file…
        </Button>
      </div>
      {fileStatus && <p role="status">{fileStatus}</p>}
    </Section>
  );
}
