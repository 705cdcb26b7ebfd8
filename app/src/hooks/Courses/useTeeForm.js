import { draftOfTee, holesForNewTee, teeOfDraft } from '@golf-community/rules/courses/teeDraft';
import { typedTeeSchema } from '@golf-community/rules/schemas/course';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import useLengthUnit from './useLengthUnit';

/** A form whose fields are text, and whose `handleSubmit` gives a valid tee. It starts from any part of one. */
export function useTeeForm(tee = {}, schema = typedTeeSchema) {
  const [unit] = useLengthUnit();
  return useForm({
    defaultValues: draftOfTee(tee, unit),
    resolver: (draft, ...rest) => zodResolver(schema)(teeOfDraft(draft), ...rest),
  });
}

/** A `useTeeForm` whose pars and stroke indexes follow who the tee is rated for, until the golfer types in that column. */
export function useNewTeeForm(course) {
  const form = useTeeForm({ holes: holesForNewTee(course, null), holeCount: course.holes === 9 ? 9 : 18 });
  const gender = useWatch({ control: form.control, name: 'gender' });
  const offered = useRef(form.formState.defaultValues.holes);

  const offerFor = useEffectEvent((ratedFor) => {
    const { holes } = draftOfTee({ holes: holesForNewTee(course, ratedFor) });
    for (const figure of ['par', 'strokeIndex']) {
      const isAsOffered = form.getValues('holes').every((hole, at) => hole[figure] === offered.current[at][figure]);
      if (isAsOffered) holes.forEach((hole, at) => form.setValue(`holes.${at}.${figure}`, hole[figure]));
    }
    offered.current = holes;
  });
  useEffect(() => offerFor(gender), [gender]);

  return form;
}
