import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { RadioRow } from '../../../components/RadioRow';
import { Sheet } from '../../../components/Sheet';
import { useParentServices } from '../../../contexts';
import { useStackNavigation } from '../../../navigation/Stack';

export function TilePickerSheet({
  tileIndex,
  onClose,
}: {
  tileIndex: number;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { cameras, grid } = useParentServices();
  const { devices } = useSnapshot(cameras.state);
  const { slots } = useSnapshot(grid.state);
  const currentCamera = devices.find(({ id }) => id === slots[tileIndex]);

  function assignCamera(cameraId: string | null): void {
    grid.assignTile(tileIndex, cameraId);
    onClose();
  }

  function openAddCamera(): void {
    onClose();
    navigation.navigate('AddCamera');
  }

  function describeOtherTile(cameraId: string): string | undefined {
    const slotIndex = slots.indexOf(cameraId);
    if (slotIndex === -1 || slotIndex === tileIndex) return undefined;
    return t('monitor.grid.alreadyShown', { position: slotIndex + 1 });
  }

  return (
    <Sheet
      title={t('monitor.grid.chooseCamera')}
      subtitle={currentCamera && t('monitor.grid.replaceNote', { name: currentCamera.name })}
      onClose={onClose}
    >
      <ListSection variant="raised">
        {devices.map(({ id, name }) => (
          <RadioRow
            key={id}
            label={name}
            description={describeOtherTile(id)}
            isSelected={id === currentCamera?.id}
            onPress={() => assignCamera(id)}
          />
        ))}
      </ListSection>
      <ListSection variant="raised">
        {currentCamera ? (
          <ListRow
            isDestructive
            icon={X}
            label={t('monitor.grid.clearTile')}
            trailing={null}
            onPress={() => assignCamera(null)}
          />
        ) : (
          <ListRow icon={Plus} label={t('cameras.add')} onPress={openAddCamera} />
        )}
      </ListSection>
    </Sheet>
  );
}
