import type { ReactElement } from 'react';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useStatusMessages } from './useStatusMessages';

/** Reads each monitored camera's connection changes to screen-reader users, whichever screen is open. */
export function StatusAnnouncer(): ReactElement[] {
  return useStatusMessages().map(({ cameraId, message }) => (
    <Announcement key={cameraId} message={message} />
  ));
}

function Announcement({ message }: { message: string }): null {
  useAnnouncement(message);
  return null;
}
