import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useRuntime } from '../context/RuntimeContext';
import { createLiveSession, type LiveSession } from '../live/liveSession';

/** Returns a session that starts with the calling screen and pauses when another one covers it. */
export function useLiveSession(): LiveSession {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const [session] = useState(() => createLiveSession(runtime));

  useEffect(() => {
    void session.startListening();
    return () => void session.closeSession();
  }, [session]);
  useEffect(
    () => navigation.addListener('blur', () => void session.pauseListening()),
    [navigation, session],
  );
  useEffect(
    () => runtime.recordingRepository.subscribeToDeletions(session.birdList.removeSavedBird),
    [runtime, session],
  );

  return session;
}
