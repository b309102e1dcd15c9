import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Dose } from '../domain/dose';
import type { DoseAction } from '../domain/doseTransition';
import { useActions, usePlatform } from './useAppStore';

/** Returns false if the write failed, in which case the store has told the user. */
type RecordDoses = (doses: readonly Dose[], action: DoseAction) => boolean;

/** Records an answer and confirms it with a haptic tick and a snackbar. The function is stable. */
export function useRecordDoses(): RecordDoses {
  const { t } = useTranslation();
  const actions = useActions();
  const platform = usePlatform();

  return useCallback(
    (doses, action) => {
      const doseIds = doses.map(({ id }) => id);
      if (!actions.recordDoses(doseIds, action).ok) return false;
      if (action === 'taken') platform.playHapticTick();

      // Undo leads to `unmarked`, so it reverts only an answer to unmarked doses.
      const canUndo = doses.every(({ status }) => status === 'unmarked');
      const isRemoved = doses.every(({ isExtra }) => isExtra);
      actions.showSnackbar({
        message: t(`dose.feedback.${isRemoved ? 'removed' : action}`, {
          count: doses.length,
          name: doses[0]?.itemName ?? '',
        }),
        action: canUndo
          ? { label: t('common.undo'), onPress: () => actions.recordDoses(doseIds, 'undo') }
          : undefined,
      });
      return true;
    },
    [actions, platform, t],
  );
}
