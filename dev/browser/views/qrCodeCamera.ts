import decodeQrCode from 'jsqr';
import type { Unsubscribe } from '../../../src/core/platform/Unsubscribe';
import { createCanvasContext } from '../createCanvasContext';
import { loadImage } from '../loadImage';

// A scanning device posts null on the channel. Each device that displays a QR code replies with an image URI.

const QR_CODE_SELECTOR = '[data-testid="pairing-qr-code"] svg';
const CAPTURE_INTERVAL_MS = 500;
const IMAGE_SIZE_PX = 480;
const QUIET_ZONE_PX = 40;

function openChannel(networkName: string): BroadcastChannel {
  return new BroadcastChannel(`${networkName}/qr-codes`);
}

/** Lets the scanners of other devices see the QR code that this frame displays. */
export function exposeDisplayedQrCode(networkName: string): void {
  const channel = openChannel(networkName);
  channel.onmessage = ({ data }) => {
    const svg = data === null ? document.querySelector(QR_CODE_SELECTOR) : null;
    if (!svg?.checkVisibility()) return;
    channel.postMessage(
      `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`,
    );
  };
}

export function captureQrCodes(networkName: string, onImage: (imageUri: string) => void): Unsubscribe {
  const channel = openChannel(networkName);
  channel.onmessage = ({ data }: MessageEvent<string | null>) => {
    if (data !== null) onImage(data);
  };
  const timer = setInterval(() => channel.postMessage(null), CAPTURE_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    channel.close();
  };
}

/** Decodes the image's pixels. Resolves with null when they hold no readable code. */
export async function readQrCode(imageUri: string): Promise<string | null> {
  const sizePx = IMAGE_SIZE_PX + 2 * QUIET_ZONE_PX;
  const context = createCanvasContext(sizePx, sizePx, { willReadFrequently: true });
  context.fillStyle = 'white';
  context.fillRect(0, 0, sizePx, sizePx);
  context.drawImage(await loadImage(imageUri), QUIET_ZONE_PX, QUIET_ZONE_PX, IMAGE_SIZE_PX, IMAGE_SIZE_PX);
  return decodeQrCode(context.getImageData(0, 0, sizePx, sizePx).data, sizePx, sizePx)?.data ?? null;
}
