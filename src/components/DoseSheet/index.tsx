import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../domain/text';
import type { LocalDate } from '../../domain/time';
import { useAppState, useQueries } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { DoseChips } from '../DoseChips';
import { ItemTile } from '../ItemTile';
import { Sheet } from '../Sheet';
import { DoseActions } from './DoseActions';
import { DoseCorrection } from './DoseCorrection';
import { DoseNotice } from './DoseNotice';

interface DoseSheetProps {
  doseId: string;
  date: LocalDate;
  onClose(): void;
}

/** Reads the dose itself, so it stays current when a notification or auto-dose answers it. */
export function DoseSheet({ doseId, date, onClose }: DoseSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatQuantity, formatTime, formatRelativeDate, formatInstruction } = useFormatter();
  const queries = useQueries();
  const dose = useMemo(
    () => queries.listDoses(date, null).find(({ id }) => id === doseId),
    [queries, date, doseId],
  );
  const stock = useAppState(
    (state) => state.items.find(({ id }) => id === dose?.itemId)?.quantity ?? null,
  );
  const today = useAppState((state) => state.today);
  const [isCorrecting, setIsCorrecting] = useState(false);
  if (!dose) return null;

  const subtitleParts = [
    date !== today && formatRelativeDate(date, today),
    t('dose.sheet.amountAt', {
      quantity: formatQuantity(dose.amount, dose.unit),
      time: formatTime(dose.timeOfDay),
    }),
    formatInstruction(dose),
    dose.isItemDeleted && t('dose.sheet.deletedItem'),
  ];

  return (
    <Sheet
      title={dose.itemName}
      subtitle={joinDetails(subtitleParts)}
      leading={<ItemTile unit={dose.unit} color={dose.color} />}
      onClose={onClose}
    >
      {isCorrecting ? (
        <DoseCorrection
          dose={dose}
          stock={stock}
          onSaved={onClose}
          onCancel={() => setIsCorrecting(false)}
        />
      ) : (
        <>
          <DoseChips dose={dose} />
          <DoseNotice dose={dose} />
          <DoseActions
            dose={dose}
            stock={stock}
            onCorrect={() => setIsCorrecting(true)}
            onDone={onClose}
          />
        </>
      )}
    </Sheet>
  );
}
