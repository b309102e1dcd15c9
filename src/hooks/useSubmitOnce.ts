import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/**
 * Returns a handler that validates `form` and calls `save`, which reports whether it succeeded.
 * Validation is asynchronous, so without the guard a double tap would save twice.
 */
export function useSubmitOnce<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (output: Output) => boolean,
): () => void {
  const isSaved = useRef(false);
  return () =>
    void form.handleSubmit((output) => {
      isSaved.current ||= save(output);
    })();
}
