import { useIsFocused } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useParentServices, usePlatformViews } from '../../../contexts';
import { SameWifiHint } from '../SameWifiHint';
import { FailureCard } from './FailureCard';
import { Instruction } from './Instruction';
import { InstructionLayout } from './InstructionLayout';
import { ProgressLine } from './ProgressLine';
import { usePairingRun, type PairingSuccess } from './usePairingRun';
import { Viewfinder } from './Viewfinder';

interface QrPairingProps {
  onPaired: (success: PairingSuccess) => void;
  onCameraError: (error: unknown) => void;
}

export function QrPairing({ onPaired, onCameraError }: QrPairingProps): ReactElement {
  const { t } = useTranslation();
  const { pairing } = useParentServices();
  const { QrScanner } = usePlatformViews();
  const isFocused = useIsFocused();
  const { state, startRun, clearResult } = usePairingRun(onPaired);
  // The scanner reports a code for as long as it is in view, and each code gets one run.
  const submittedCodes = useRef(new Set<string>());

  function handleScan(text: string): void {
    if (submittedCodes.current.has(text)) return;
    void startRun(() => {
      submittedCodes.current.add(text);
      return pairing.pairWithQrCode(text);
    });
  }

  function allowRescan(): void {
    submittedCodes.current.clear();
    clearResult();
  }

  const failure = state.status === 'failed' ? state.reason : null;
  return (
    <InstructionLayout
      instruction={<Instruction title={t('cameras.qr.title')} message={t('cameras.qr.message')} />}
      error={failure && <FailureCard reason={failure} onRetry={allowRescan} />}
      hint={failure === 'unreachable' && <SameWifiHint />}
    >
      <Viewfinder>{isFocused && <QrScanner onScan={handleScan} onError={onCameraError} />}</Viewfinder>
      {state.status === 'running' && <ProgressLine text={t('cameras.qr.checking')} />}
    </InstructionLayout>
  );
}
