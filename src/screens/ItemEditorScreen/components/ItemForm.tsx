import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '../../../components/Button';
import { DiscardDialog } from '../../../components/DiscardDialog';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import type { ItemWithRelations } from '../../../domain/item';
import {
  createItemValues,
  itemFormSchema,
  toItemDraft,
  toItemValues,
} from '../../../domain/itemForm';
import { getLeastUsedColor } from '../../../domain/palette';
import { useActions, useAppState } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useSubmitOnce } from '../../../hooks/useSubmitOnce';
import { useLeaveGuard } from '../useLeaveGuard';
import { BasicsCard } from './BasicsCard';
import { CategorySection } from './CategorySection';
import { DeleteItemButton } from './DeleteItemButton';
import { FormScrollView } from './FormScrollView';
import { MoreOptions } from './MoreOptions';
import { RefillSection } from './RefillSection';
import { ScheduleSection } from './ScheduleSection';
import { SupplyLine } from './SupplyLine';

/** Edits `item` as it was when the form opened. `null` creates an item in the filtered category. */
export function ItemForm({ item }: { item: ItemWithRelations | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatter();
  const { saveItem, showSnackbar } = useActions();
  const today = useAppState((state) => state.today);
  const color = useAppState((state) => getLeastUsedColor(state.items));
  const categoryFilter = useAppState((state) => state.categoryFilter);
  const [initialItem] = useState(item);
  const [defaultValues] = useState(() =>
    item
      ? toItemValues(item, today, formatNumber)
      : createItemValues(today, color, categoryFilter ? [categoryFilter] : []),
  );
  const form = useForm({
    resolver: zodResolver(itemFormSchema),
    defaultValues,
    shouldFocusError: false,
  });
  const leaveGuard = useLeaveGuard(form.formState.isDirty);

  const submit = useSubmitOnce(form, (output) => {
    if (!saveItem(toItemDraft(output, initialItem)).ok) return false;
    if (!item) showSnackbar({ message: t('itemEditor.added', { name: output.name }) });
    leaveGuard.disable();
    navigation.goBack();
    return true;
  });

  function handleSave(): void {
    Keyboard.dismiss();
    submit();
  }

  function handleDeleted(): void {
    leaveGuard.disable();
    navigation.navigate('Tabs', undefined, { pop: true });
  }

  return (
    <FormProvider {...form}>
      <Screen
        header={
          <StackHeader
            leading="close"
            title={t(item ? 'itemEditor.editTitle' : 'itemEditor.createTitle')}
          />
        }
        footer={
          <>
            <SupplyLine />
            <Button label={t('common.save')} onPress={handleSave} />
          </>
        }
      >
        <FormScrollView>
          <BasicsCard needsRecount={initialItem !== null && initialItem.quantity < 0} />
          <ScheduleSection />
          <RefillSection />
          <CategorySection />
          <MoreOptions />
          {item && <DeleteItemButton item={item} onDeleted={handleDeleted} />}
        </FormScrollView>
      </Screen>
      {leaveGuard.isAsking && (
        <DiscardDialog onDiscard={leaveGuard.confirm} onCancel={leaveGuard.cancel} />
      )}
    </FormProvider>
  );
}
