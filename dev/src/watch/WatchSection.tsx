import type { ReactNode } from 'react';

import { useStore } from '../../../mobile/src/hooks/useStore';
import { Button, Section, SettingSelect } from '../panel/controls';
import type { PanelProps } from '../previewEnvironment';
import type { WatchNotice } from './watchRecorder';

const REACHABILITY_LABELS = { reachable: 'In reach', unreachable: 'Out of reach' };
const FULL_MESSAGE = 'Your watch is full. Bring your phone close to make room.';
const NOTICE_MESSAGES: Record<WatchNotice, string> = {
  saved: 'Saved for your phone',
  tooShort: 'Recording too short',
  failed: "We couldn't record. Try again.",
};

function describeWaitingCount(waitingCount: number): string {
  return `${waitingCount || 'No'} ${waitingCount === 1 ? 'recording' : 'recordings'} waiting`;
}

export function WatchSection({ device, watch }: PanelProps): ReactNode {
  const { phoneConnection, recorder } = watch;
  const { elapsedSec, notice } = useStore(recorder);
  const { waitingCount, isFull } = useStore(phoneConnection.outboxState);
  const message = isFull ? FULL_MESSAGE : notice && NOTICE_MESSAGES[notice];

  return (
    <Section
      title="Watch"
      hint="The watch hears what the microphone hears. Its recordings reach the Library as Pending."
    >
      <SettingSelect
        device={device}
        name="watchReachability"
        label="Paired phone"
        options={REACHABILITY_LABELS}
      />
      <div className="panel-row">
        {elapsedSec === undefined ? (
          <Button disabled={isFull} onClick={() => void recorder.startRecording()}>
            Record on the watch
          </Button>
        ) : (
          <Button aria-pressed onClick={() => void recorder.stopRecording()}>
            Stop the watch at&nbsp;<span role="timer">{Math.floor(elapsedSec)} s</span>
          </Button>
        )}
      </div>
      {message && <p role="status">{message}</p>}
      <p className="panel-hint">{describeWaitingCount(waitingCount)}</p>
    </Section>
  );
}
