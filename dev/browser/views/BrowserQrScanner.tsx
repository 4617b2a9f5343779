import { type CSSProperties, type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import type { QrScannerProps } from '../../../src/core/platform/viewProps';
import { colors } from '../../../src/ui/theme/colors';
import { captureQrCodes, readQrCode } from './qrCodeCamera';

const VIEWFINDER_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'grid',
  placeItems: 'center',
  containerType: 'size',
  background: `radial-gradient(${colors.selected}, ${colors.surface})`,
};
const CODE_STYLE: CSSProperties = { width: '45cqmin', padding: 10, background: 'white', rotate: '-4deg' };

/** A camera that is aimed at the screens of the other devices. */
export function BrowserQrScanner({
  networkName,
  onScan,
  onError,
}: QrScannerProps & { networkName: string }): ReactElement {
  const [imageUri, setImageUri] = useState<string | null>(null);
  const reportScan = useEffectEvent(onScan);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isMounted = true;
    const stopCapture = captureQrCodes(networkName, (capturedUri) => {
      setImageUri(capturedUri);
      readQrCode(capturedUri).then(
        (text) => {
          if (isMounted && text !== null) reportScan(text);
        },
        (error: unknown) => reportError(error),
      );
    });
    return () => {
      isMounted = false;
      stopCapture();
    };
  }, [networkName]);

  return <div style={VIEWFINDER_STYLE}>{imageUri && <img src={imageUri} alt="" style={CODE_STYLE} />}</div>;
}
