import { GRADE_COUNTS } from '@inkgrid/core';
import type { ReactNode } from 'react';
import { Chips } from '../../components/Chips';
import { Notice } from '../../components/Notice';
import { createOptions } from '../../components/option';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import { useAnnouncement } from '../../components/useAnnouncement';
import { profileStrings } from '../../locales/profiles';
import { useStrings } from '../../locales/stringTable';
import { textbookStrings } from '../../locales/textbook';
import { isGradeInSystem, MAX_PROFILE_NAME_LENGTH } from './profileSchema';
import type { ProfileFormState } from './useProfileForm';

export function ProfileForm({ form }: { form: ProfileFormState }): ReactNode {
  const strings = useStrings(profileStrings);
  const textbook = useStrings(textbookStrings);
  const { fields, nameError, nameInputRef, changeFields } = form;
  const nameErrors = { empty: strings.emptyName, tooLong: strings.longName(MAX_PROFILE_NAME_LENGTH) };
  const gradeError = isGradeInSystem(fields.grade, fields.system) ? undefined : strings.gradeRequired;
  const gradeOptions = Array.from({ length: GRADE_COUNTS[fields.system] }, (_, index) => ({
    value: index + 1,
    label: textbook.grade(index + 1),
  }));
  useAnnouncement(gradeError);

  return (
    <>
      <TextField
        ref={nameInputRef}
        label={strings.nameLabel}
        placeholder={strings.namePlaceholder}
        defaultValue={fields.name}
        error={nameError ? nameErrors[nameError] : undefined}
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
        onChangeText={(name) => changeFields({ name })}
      />
      <Section title={textbook.systemLabel} footer={strings.systemHint}>
        <SegmentedControl
          label={textbook.systemLabel}
          options={createOptions(textbook.systems)}
          value={fields.system}
          onChange={(system) => changeFields({ system })}
        />
      </Section>
      <Section
        title={strings.gradeLabel}
        footer={fields.grade === null ? strings.noGradeHint : strings.gradeHint}
      >
        {gradeError && <Notice tone="error" message={gradeError} />}
        <Chips
          isStretched
          label={textbook.gradeLabel}
          options={[...gradeOptions, { value: null, label: strings.noGrade }]}
          value={fields.grade}
          onChange={(grade) => changeFields({ grade })}
        />
      </Section>
    </>
  );
}
