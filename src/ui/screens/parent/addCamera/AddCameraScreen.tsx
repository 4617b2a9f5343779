import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PAIRED_CAMERAS } from '../../../../core/models/limits';
import { showToast } from '../../../components/showToast';
import { useParentServices } from '../../../contexts';
import type { ScreenProps } from '../../../navigation/Stack';
import { LimitStep } from './LimitStep';
import { NamingStep } from './NamingStep';
import { PairingStep } from './PairingStep';
import type { PairingSuccess } from './usePairingRun';

type Step = { name: 'limitReached' } | { name: 'pairing' } | { name: 'naming'; cameraId: string };

export function AddCameraScreen({ navigation, route }: ScreenProps<'AddCamera'>): ReactElement {
  const { t } = useTranslation();
  const { cameras } = useParentServices();
  const isPairingAgain = route.params?.isPairingAgain ?? false;
  const [step, setStep] = useState<Step>(() => {
    const isAtLimit = cameras.state.devices.length >= MAX_PAIRED_CAMERAS;
    return { name: isAtLimit && !isPairingAgain ? 'limitReached' : 'pairing' };
  });

  function handlePaired({ cameraId, isNew }: PairingSuccess): void {
    if (isNew) {
      setStep({ name: 'naming', cameraId });
      return;
    }
    showToast('success', t('cameras.naming.pairedAgain', { name: cameras.findById(cameraId)?.name }));
    // A run can end after the user has left this screen.
    if (navigation.isFocused()) navigation.goBack();
  }

  switch (step.name) {
    case 'limitReached':
      return <LimitStep onBack={() => navigation.goBack()} />;
    case 'pairing':
      return (
        <PairingStep
          title={t(isPairingAgain ? 'cameras.pairAgain' : 'cameras.add')}
          onPaired={handlePaired}
        />
      );
    case 'naming':
      return <NamingStep cameraId={step.cameraId} onDone={() => navigation.popTo('CameraList')} />;
  }
}
