import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Sheet } from '../../components/Sheet';
import { NameForm } from './NameForm';

interface NameSheetProps {
  title: string;
  initialName: string;
  /** Returns false when the write failed, which keeps the sheet open with the typed text. */
  onSave: (name: string) => boolean;
  onClose: () => void;
}

export function NameSheet({ title, initialName, onSave, onClose }: NameSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isEdited, setIsEdited] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function saveName(name: string): void {
    if (onSave(name)) onClose();
  }

  return (
    <>
      <Sheet title={title} onClose={isEdited ? () => setIsConfirmingDiscard(true) : onClose}>
        <NameForm
          initialName={initialName}
          submitLabel={t('common.save')}
          onChangeText={(text) => setIsEdited(text !== initialName)}
          onSubmit={saveName}
        />
      </Sheet>
      {isConfirmingDiscard && (
        <ConfirmDialog
          title={t('common.name.discard.title')}
          message={t('common.name.discard.message', { name: initialName })}
          confirmLabel={t('common.name.discard.confirm')}
          cancelLabel={t('common.name.discard.cancel')}
          onConfirm={onClose}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
