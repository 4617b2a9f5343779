import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMonitorState } from '../useMonitorState';

const REFRESH_INTERVAL_MS = 15_000;
const MINUTE_MS = 60_000;

export interface SoundText {
  kind: 'quiet' | 'sound' | 'unknown' | 'notHeard' | 'talking';
  title: string;
  /** The duration of the current sound, or the time since the last one. */
  detail: string | null;
  /** The title with that time, for a tile. */
  summary: string;
}

/** Times count in minutes, so that a quiet screen does not render every second. */
export function useSoundText(cameraId: string): SoundText {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const nowMs = useCurrentTime(REFRESH_INTERVAL_MS);
  const monitor = useMonitorState(cameraId);

  function createText(kind: SoundText['kind'], detail: string | null = null): SoundText {
    const title = t(`monitor.sound.${kind}.title`);
    return { kind, title, detail, summary: title };
  }

  function createTimedText(kind: 'quiet' | 'sound', startedAt: number): SoundText {
    if (nowMs - startedAt < MINUTE_MS) return createText(kind, t(`monitor.sound.${kind}.recent`));
    const duration = formatDuration(nowMs - startedAt);
    const text = createText(kind, t(`monitor.sound.${kind}.detail`, { duration }));
    return { ...text, summary: t(`monitor.sound.${kind}.summary`, { duration }) };
  }

  if (monitor?.link.status !== 'live') return createText('notHeard');
  if (monitor.talkback.isTalking) return createText('talking', t('monitor.sound.talking.detail'));
  const { status, changedAt, lastSoundAt } = monitor.sound;
  if (status === 'unknown') return createText('unknown');
  if (status === 'sound') return createTimedText('sound', changedAt);
  if (lastSoundAt === null) return createText('quiet', t('monitor.sound.quiet.noSoundYet'));
  return createTimedText('quiet', lastSoundAt);
}
