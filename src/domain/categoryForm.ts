import { z } from 'zod/v3';

import { createLineField, toIssue, type FormSchema } from './formFields';
import { PALETTE_COLORS, type Category } from './item';
import { MAX_CATEGORY_NAME_LENGTH } from './limits';

export type CategoryFormValues = Omit<Category, 'id'>;

function toComparableName(name: string): string {
  return name.replace(/\s/g, '').toLowerCase();
}

/** Refuses a name that differs from one of `otherNames` only in case or spaces. */
export function createCategorySchema(
  otherNames: readonly string[],
): FormSchema<CategoryFormValues, CategoryFormValues> {
  const takenNames = new Set(otherNames.map(toComparableName));
  return z.object({
    name: createLineField(MAX_CATEGORY_NAME_LENGTH, {
      empty: 'nameRequired',
      tooLong: 'categoryNameTooLong',
    }).refine((name) => !takenNames.has(toComparableName(name)), toIssue('categoryNameTaken')),
    color: z.enum(PALETTE_COLORS),
  });
}
