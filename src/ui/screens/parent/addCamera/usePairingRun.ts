import { useRef, useState } from 'react';
import type { PairingResult } from '../../../../core/parent/pairing/pairingResult';
import { useAppServices } from '../../../contexts';

export type PairingSuccess = Extract<PairingResult, { status: 'paired' }>;
type RunState = { status: 'idle' | 'running' } | PairingResult;

interface PairingRun {
  state: RunState;
  /** Resolves with null, without calling `pair`, while another run is in progress or after a success. */
  startRun: (pair: () => Promise<PairingResult>) => Promise<PairingResult | null>;
  clearResult: () => void;
}

export function usePairingRun(onPaired: (success: PairingSuccess) => void): PairingRun {
  const { haptics } = useAppServices().platform;
  const [state, setState] = useState<RunState>({ status: 'idle' });
  // A ref, because the scanner can report again before the next render.
  const canStart = useRef(true);

  async function startRun(pair: () => Promise<PairingResult>): Promise<PairingResult | null> {
    if (!canStart.current) return null;
    canStart.current = false;
    setState({ status: 'running' });
    const result = await pair();
    canStart.current = result.status !== 'paired';
    setState(result);
    if (result.status === 'failed') haptics.playFeedback('error');
    if (result.status === 'paired') {
      haptics.playFeedback('success');
      onPaired(result);
    }
    return result;
  }

  return { state, startRun, clearResult: () => setState({ status: 'idle' }) };
}
