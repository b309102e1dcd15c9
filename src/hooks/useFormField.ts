import {
  useController,
  type Control,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FormError } from '../domain/formFields';

export interface FormField<Values extends FieldValues, Name extends FieldPath<Values>> extends Pick<
  ControllerRenderProps<Values, Name>,
  'value' | 'onChange'
> {
  /** The translated message, or `null` while the field is valid. */
  error: string | null;
}

/**
 * Binds one input to a form whose schema reports `FormError` codes. After a submit, a change also
 * validates `dependentNames` again.
 */
export function useFormField<Values extends FieldValues, Name extends FieldPath<Values>, Output>(
  control: Control<Values, unknown, Output>,
  name: Name,
  dependentNames?: FieldPath<Values>[],
): FormField<Values, Name> {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name, rules: { deps: dependentNames } });
  const code = fieldState.error?.message as FormError | undefined;
  return {
    value: field.value,
    onChange: field.onChange,
    error: code ? t(`formError.${code}`) : null,
  };
}
