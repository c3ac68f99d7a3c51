import { type RefObject, useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { isGradeInSystem, type ProfileNameError, validateProfileName } from './profileSchema';
import type { ProfileFields } from './profileThunks';

const NEW_PROFILE_FIELDS: ProfileFields = { name: '', system: '6-3', grade: null };

export interface ProfileFormState {
  fields: ProfileFields;
  nameError: ProfileNameError | null;
  isEdited: boolean;
  nameInputRef: RefObject<TextInput | null>;
  changeFields: (changes: Partial<ProfileFields>) => void;
  submitFields: () => void;
}

/** Calls `onSubmit` with valid fields, and at most once, so that a double tap creates one profile. */
export function useProfileForm(
  onSubmit: (fields: ProfileFields) => void,
  { name, system, grade }: ProfileFields = NEW_PROFILE_FIELDS,
): ProfileFormState {
  const [fields, setFields] = useState({ name, system, grade });
  const [isNameChecked, setIsNameChecked] = useState(false);
  const nameInputRef = useRef<TextInput>(null);
  const isSubmittedRef = useRef(false);
  const nameError = validateProfileName(fields.name);

  function changeFields(changes: Partial<ProfileFields>): void {
    setFields((current) => ({ ...current, ...changes }));
  }

  function submitFields(): void {
    // Not checked while typing: an input method's pinyin is longer than the name that it composes.
    setIsNameChecked(true);
    if (nameError) return nameInputRef.current?.focus();
    Keyboard.dismiss();
    if (isSubmittedRef.current || !isGradeInSystem(fields.grade, fields.system)) return;
    isSubmittedRef.current = true;
    onSubmit(fields);
  }

  return {
    fields,
    nameError: isNameChecked ? nameError : null,
    isEdited: fields.name.trim() !== name || fields.system !== system || fields.grade !== grade,
    nameInputRef,
    changeFields,
    submitFields,
  };
}
