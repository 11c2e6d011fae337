import { useEffect } from 'react';
import { showBrowserNotification } from '../../services/browserNotification';
import { playChime } from '../../services/chime';
import { useTitlePart } from '../../services/documentTitle';

interface Announcement {
  /** A few words for the tab's title. */
  status: string;
  title: string;
  message: string;
}

/** Reaches a user in another tab: with a chime, a browser notification and the tab's title. */
export function useSessionAnnouncement({ status, title, message }: Announcement) {
  useTitlePart('session', status);
  useEffect(() => {
    playChime();
    const notification = showBrowserNotification(title, { body: message });
    return () => notification?.close();
  }, [title, message]);
}
