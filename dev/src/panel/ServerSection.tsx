import { type ReactNode, useEffect, useState } from 'react';

import type { FakeServerMode, FakeServerRecord } from '../../fakeContributionServer';
import type { PanelProps } from '../previewEnvironment';
import { Section, Select } from './controls';

const TITLE = 'Contribution server';

const MODE_LABELS: Record<FakeServerMode, string> = {
  normal: 'Accept',
  delay: 'Accept after a delay',
  timeout: 'Time out',
  error500: 'Fail with 500',
  error400: 'Refuse with 400',
};

function formatRecord(record: FakeServerRecord): string {
  return [
    record.id.slice(0, 8),
    `${Math.round(record.audioSizeBytes / 1000)} KB ${record.audioFormat}`,
    record.confirmedSpeciesId ?? 'unconfirmed',
    record.contributorName ?? 'anonymous',
    `archiveConsent ${record.archiveConsent}`,
  ].join(', ');
}

function FakeServerSection({ device: { fakeServer, fakeServerResponses } }: PanelProps): ReactNode {
  const [mode, setMode] = useState(fakeServer.getMode);
  const [records, setRecords] = useState(fakeServer.listRecords);
  useEffect(
    () => fakeServerResponses.subscribe(() => setRecords(fakeServer.listRecords())),
    [fakeServer, fakeServerResponses],
  );

  function changeMode(nextMode: FakeServerMode): void {
    fakeServer.setMode(nextMode);
    setMode(nextMode);
  }

  return (
    <Section
      title={TITLE}
      hint="The fake server is in use and keeps its records until a reload. Set DATABASE_URL to start the real one."
    >
      <Select label="Response" options={MODE_LABELS} value={mode} onChange={changeMode} />
      <p>Records received: {records.length}</p>
      <ul>
        {records.map((record) => (
          <li key={record.id}>{formatRecord(record)}</li>
        ))}
      </ul>
    </Section>
  );
}

export function ServerSection(props: PanelProps): ReactNode {
  const server = props.config.contributionServer;
  if (!server) {
    return <FakeServerSection {...props} />;
  }
  return (
    <Section title={TITLE} hint="The real server is in use, on the database at DATABASE_URL.">
      <p>
        Test login: <code>{server.testLogin.username}</code>, password{' '}
        <code>{server.testLogin.password}</code>
      </p>
      <div className="panel-row">
        <a className="panel-button" href={server.url} target="_blank" rel="noreferrer">
          Open the review console
        </a>
      </div>
    </Section>
  );
}
