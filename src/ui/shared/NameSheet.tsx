import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../components/Sheet';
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

  function saveName(name: string): void {
    if (onSave(name)) onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <NameForm initialName={initialName} submitLabel={t('common.save')} onSubmit={saveName} />
    </Sheet>
  );
}
