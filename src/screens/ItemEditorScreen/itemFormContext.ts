import { useFormContext, type Control, type FieldPath } from 'react-hook-form';

import type { ItemFormOutput, ItemFormValues } from '../../domain/itemForm';
import { useFormField, type FormField } from '../../hooks/useFormField';

export function useItemControl(): Control<ItemFormValues, unknown, ItemFormOutput> {
  return useFormContext<ItemFormValues, unknown, ItemFormOutput>().control;
}

export function useItemField<Name extends FieldPath<ItemFormValues>>(
  name: Name,
  dependentNames?: FieldPath<ItemFormValues>[],
): FormField<ItemFormValues, Name> {
  return useFormField(useItemControl(), name, dependentNames);
}
