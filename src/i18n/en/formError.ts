import type { FormError } from '../../domain/formFields';
import {
  MAX_CATEGORY_NAME_LENGTH,
  MAX_INSTRUCTION_LENGTH,
  MAX_ITEM_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_REFILL_THRESHOLD_DAYS,
} from '../../domain/limits';
import { MAX_PATTERN_DAYS } from '../../domain/schedule';
import { common } from './common';

export const formError = {
  ...common.quantityError,
  nameRequired: 'Enter a name',
  itemNameTooLong: `Use ${MAX_ITEM_NAME_LENGTH} characters or fewer`,
  categoryNameTooLong: `Use ${MAX_CATEGORY_NAME_LENGTH} characters or fewer`,
  categoryNameTaken: 'You already have a category with this name',
  instructionRequired: 'Enter the instructions, or choose None',
  instructionTooLong: `Use ${MAX_INSTRUCTION_LENGTH} characters or fewer`,
  notesTooLong: `Use ${MAX_NOTES_LENGTH} characters or fewer`,
  refillThresholdOutOfRange: `Enter a whole number from 0 to ${MAX_REFILL_THRESHOLD_DAYS}`,
  dayCountOutOfRange: `Enter a whole number from 1 to ${MAX_PATTERN_DAYS}`,
  dayOfMonthOutOfRange: 'Enter a day from 1 to 31',
  weekdayRequired: 'Choose at least one day',
  endBeforeStart: 'Choose a date on or after the start date',
  totalTooLarge: 'That would bring the total over 99999. Enter a smaller amount',
} as const satisfies Record<FormError, string>;
