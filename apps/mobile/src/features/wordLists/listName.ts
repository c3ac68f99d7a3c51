import { countCharacters } from '@inkgrid/core';
import { MAX_TITLE_LENGTH } from '../../store/fieldSchemas';

export const MAX_NAME_CHARACTER_COUNT = 40;

export function validateListName(name: string): 'empty' | 'tooLong' | null {
  const trimmedName = name.trim();
  if (trimmedName === '') return 'empty';
  const isNameTooLong =
    trimmedName.length > MAX_TITLE_LENGTH || countCharacters(trimmedName) > MAX_NAME_CHARACTER_COUNT;
  return isNameTooLong ? 'tooLong' : null;
}
