import type { ReactElement } from 'react';
import { type Control, Controller, useController, type UseFormReturn } from 'react-hook-form';

import { limits } from '@/core/api';
import { FormTextField } from '@/core/forms';
import type { Pet } from '@/core/queries/pets';
import { CategoryField } from '@/features/categories/category-field';
import { PetChips } from '@/features/photos/pet-chips';
import { PhotoListField } from '@/features/photos/photo-field';
import type { UploadProgress } from '@/features/photos/use-photo-mutation';
import { Field } from '@/ui';

import type { QuestionFormValues } from './question-form';

const QUESTION_LIMITS = limits.CreateQuestionRequest;

interface QuestionFieldsProps {
  form: UseFormReturn<QuestionFormValues>;
  pets: Pet[];
  uploadProgress: UploadProgress;
}

export function QuestionFields({
  form: { control, setFocus },
  pets,
  uploadProgress,
}: QuestionFieldsProps): ReactElement {
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Your question"
        placeholder="Why is my cat drinking so much?"
        multiline
        minLineCount={1}
        characterLimit={QUESTION_LIMITS.title}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('body')}
      />
      <FormTextField
        control={control}
        name="body"
        label="Details"
        placeholder="What have you noticed, and since when? Any change in eating, drinking or energy?"
        hint="Shown with your first name. It can't be edited later."
        multiline
        minLineCount={3}
        characterLimit={QUESTION_LIMITS.body}
      />
      <CategoryField control={control} name="category" />
      {pets.length > 0 && <PetField control={control} pets={pets} />}
      <Controller
        control={control}
        name="photos"
        render={({ field }) => (
          <PhotoListField
            label="Photos (optional)"
            hint={`Up to ${QUESTION_LIMITS.photoPaths}. Leave out faces and addresses.`}
            maxCount={QUESTION_LIMITS.photoPaths}
            value={field.value}
            onChange={field.onChange}
            uploadProgress={uploadProgress}
          />
        )}
      />
    </>
  );
}

function PetField({ control, pets }: { control: Control<QuestionFormValues>; pets: Pet[] }): ReactElement {
  const { field } = useController({ control, name: 'petId' });
  return (
    <Field label="Pet (optional)" hint="Only the species, age and weight are shown.">
      <PetChips
        pets={pets}
        selectedPetId={field.value}
        onSelect={(petId) => field.onChange(petId === field.value ? null : petId)}
      />
    </Field>
  );
}
