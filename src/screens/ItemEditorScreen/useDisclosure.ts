import { useState } from 'react';
import { get, useFormState, type FieldPath } from 'react-hook-form';

import type { ItemFormValues } from '../../domain/itemForm';
import { useItemControl } from './itemFormContext';

interface Disclosure {
  isOpen: boolean;
  toggle(): void;
}

/** A collapsed part of the form. An error in one of `names` opens it, and fixing that leaves it open. */
export function useDisclosure(names: FieldPath<ItemFormValues>[]): Disclosure {
  const { errors } = useFormState({ control: useItemControl() });
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen && names.some((name) => get(errors, name))) setIsOpen(true);
  return { isOpen, toggle: () => setIsOpen(!isOpen) };
}
