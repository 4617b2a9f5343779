import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { parsePin, PIN_LENGTH } from '../../../../core/models/pin';
import type { DiscoveredDevice } from '../../../../core/parent/discovery/DiscoveryService';
import { isTransientFailure } from '../../../../core/parent/pairing/isTransientFailure';
import { PinInput } from '../../../components/PinInput';
import { useParentServices } from '../../../contexts';
import { useLayout } from '../../../theme/useLayout';
import { SameWifiHint } from '../SameWifiHint';
import { FailureCard } from './FailureCard';
import { Instruction } from './Instruction';
import { InstructionLayout } from './InstructionLayout';
import { OfferPicker } from './OfferPicker';
import { OfferStatusLine } from './OfferStatusLine';
import { ProgressLine } from './ProgressLine';
import { usePairingRun, type PairingSuccess } from './usePairingRun';

interface PinTabProps {
  /** Without it, the PIN goes to the device that has an open offer. */
  device: DiscoveredDevice | undefined;
  onPaired: (success: PairingSuccess) => void;
}

export function PinTab({ device, onPaired }: PinTabProps): ReactElement {
  const { t } = useTranslation();
  const { pairing } = useParentServices();
  const { isLargeText } = useLayout();
  const { state, startRun, clearResult } = usePairingRun(onPaired);
  const [digits, setDigits] = useState('');

  async function submitPin(pinText: string, deviceId = device?.deviceId): Promise<void> {
    const result = await startRun(() => pairing.pairWithPin(pinText, deviceId));
    if (result?.status !== 'failed') return;
    if (result.reason !== 'invalidPin' && !isTransientFailure(result.reason)) setDigits('');
  }

  function handleChangeText(text: string): void {
    // The field stays editable during a run, because `readOnly` would close the keyboard.
    if (state.status === 'running') return;
    const pin = parsePin(text);
    if (pin.status !== 'invalid') setDigits(pin.digits);
    // Invalid text fails with `invalidPin` before any attempt is made.
    if (pin.status === 'incomplete') clearResult();
    else void submitPin(text);
  }

  const failure = state.status === 'failed' ? state.reason : null;
  return (
    <InstructionLayout
      instruction={<PinInstruction device={device} />}
      error={failure && <FailureCard reason={failure} onRetry={() => void submitPin(digits)} />}
      isInputFirst={isLargeText}
      hint={(failure === 'unreachable' || failure === 'noOpenOffer') && <SameWifiHint />}
    >
      <PinInput
        autoFocus
        label={t('cameras.pin.label')}
        digitCount={PIN_LENGTH}
        value={digits}
        isInvalid={failure === 'incorrectPin' || failure === 'invalidPin'}
        onChangeText={handleChangeText}
      />
      {state.status === 'idle' && <OfferStatusLine deviceId={device?.deviceId} />}
      {state.status === 'running' && <ProgressLine text={t('cameras.pin.checking')} />}
      {state.status === 'severalOffers' && (
        <OfferPicker
          devices={state.devices}
          onSelect={(deviceId) => void submitPin(digits, deviceId)}
          onClose={() => handleChangeText('')}
        />
      )}
    </InstructionLayout>
  );
}

function PinInstruction({ device }: Pick<PinTabProps, 'device'>): ReactElement {
  const { t } = useTranslation();
  const title = t('cameras.pin.title');
  return device ? (
    <Instruction title={title} message={t('cameras.pin.deviceMessage', { name: device.name })} />
  ) : (
    <Instruction title={title} message={t('cameras.pin.message')} badgeLabel={t('cameras.pin.fastest')} />
  );
}
