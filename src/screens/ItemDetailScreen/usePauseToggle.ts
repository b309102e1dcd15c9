import { useTranslation } from 'react-i18next';

import type { Item } from '../../domain/item';
import { useActions } from '../../hooks/useAppStore';

/** Returns a handler that pauses a running item, or resumes a paused one. */
export function usePauseToggle({ id, name, pausedAt }: Item): () => void {
  const { t } = useTranslation();
  const { setItemPaused, showSnackbar } = useActions();
  return () => {
    const isPausing = pausedAt === null;
    if (!setItemPaused(id, isPausing).ok) return;
    showSnackbar({
      message: t(isPausing ? 'itemDetail.pausedMessage' : 'itemDetail.resumedMessage', { name }),
    });
  };
}
