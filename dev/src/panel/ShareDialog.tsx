import type { ReactNode } from 'react';

import { useStore } from '../../../mobile/src/hooks/useStore';
import type { PanelProps } from '../previewEnvironment';
import { Button } from './controls';

function showDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function ShareDialog({ device }: PanelProps): ReactNode {
  const request = useStore(device.shareRequest);
  if (!request) {
    return null;
  }
  const { fileName, mimeType, caption, downloadUrl, onClose } = request;
  return (
    <dialog ref={showDialog} className="share-dialog" aria-label="Share sheet" onClose={onClose}>
      <h2>Share sheet</h2>
      <p className="panel-hint">A phone opens its own share sheet with this content.</p>
      <dl>
        <dt>File</dt>
        <dd data-testid="shareSheet.fileName">{fileName}</dd>
        <dt>Type</dt>
        <dd data-testid="shareSheet.mimeType">{mimeType}</dd>
        <dt>Caption</dt>
        <dd data-testid="shareSheet.caption">{caption ?? 'None'}</dd>
      </dl>
      <div className="panel-row">
        <a className="panel-button" href={downloadUrl} download={fileName}>
          Download
        </a>
        <Button onClick={onClose}>Done</Button>
      </div>
    </dialog>
  );
}
