import { useEffect, useState } from 'react';

import { useRuntime } from '../context/RuntimeContext';
import { createImportSession, type ImportSession } from '../importing/importSession';

/** Returns a session that lasts as long as the calling screen. */
export function useImportSession(): ImportSession {
  const runtime = useRuntime();
  const [session] = useState(() => createImportSession(runtime));
  useEffect(() => () => void session.closeSession(), [session]);
  return session;
}
