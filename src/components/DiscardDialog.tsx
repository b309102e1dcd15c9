import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from './Dialog';

interface DiscardDialogProps {
  onDiscard(): void;
  onCancel(): void;
}

export function DiscardDialog({ onDiscard, onCancel }: DiscardDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('components.discardDialog.title')}
      message={t('components.discardDialog.message')}
      confirmLabel={t('components.discardDialog.confirm')}
      cancelLabel={t('components.discardDialog.cancel')}
      isDestructive
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
