import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconBadge } from '../../../components/IconBadge';
import { Screen } from '../../../components/Screen';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useParentServices } from '../../../contexts';
import { spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { NameForm } from '../../common/NameForm';
import { usePairedCamera } from '../usePairedCamera';
import { Instruction } from './Instruction';
import { InstructionLayout } from './InstructionLayout';

interface NamingStepProps {
  cameraId: string;
  onDone: () => void;
}

/** The camera is stored already, under the Baby Device's own name. */
export function NamingStep({ cameraId, onDone }: NamingStepProps): ReactElement {
  const { t } = useTranslation();
  const { cameras } = useParentServices();
  const { isCompactHeight } = useLayout();
  const camera = usePairedCamera(cameraId);
  useAnnouncement(t('cameras.naming.title'));

  function saveName(name: string): void {
    if (name === camera?.name || cameras.renameCamera(cameraId, name)) onDone();
  }

  return (
    <Screen contentStyle={styles.content}>
      {!isCompactHeight && (
        <View style={styles.badge}>
          <IconBadge icon={Check} tone="success" size="xl" />
        </View>
      )}
      <InstructionLayout
        instruction={<Instruction title={t('cameras.naming.title')} message={t('cameras.naming.message')} />}
      >
        <NameForm initialName={camera?.name ?? ''} submitLabel={t('common.done')} onSubmit={saveName} />
      </InstructionLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.screen },
  badge: { alignItems: 'center', paddingTop: spacing.screen },
});
