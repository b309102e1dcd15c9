import type { ComponentProps, ReactElement } from 'react';
import type { FieldPathByValue } from 'react-hook-form';

import { TextField } from '../../../components/TextField';
import type { ItemFormValues } from '../../../domain/itemForm';
import { useItemField } from '../itemFormContext';
import { ErrorAnchor } from './FormScrollView';

interface FormTextFieldProps extends ComponentProps<typeof TextField> {
  name: FieldPathByValue<ItemFormValues, string>;
}

export function FormTextField({ name, ...props }: FormTextFieldProps): ReactElement {
  const { value, onChange, error } = useItemField(name);
  return (
    <ErrorAnchor isInvalid={error !== null}>
      <TextField {...props} value={value} onChangeText={onChange} error={error} />
    </ErrorAnchor>
  );
}
