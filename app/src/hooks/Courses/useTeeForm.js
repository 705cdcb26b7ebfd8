import { draftOfTee, teeOfDraft } from '@golf-community/rules/courses/teeDraft';
import { typedTeeSchema } from '@golf-community/rules/schemas/course';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import useLengthUnit from './useLengthUnit';

/** A form whose fields are text, and whose `handleSubmit` gives a valid tee. It starts from any part of one. */
export default function useTeeForm(tee = {}, schema = typedTeeSchema) {
  const [unit] = useLengthUnit();
  return useForm({
    defaultValues: draftOfTee(tee, unit),
    resolver: (draft, ...rest) => zodResolver(schema)(teeOfDraft(draft), ...rest),
  });
}
