import { draftOfTee, holesForNewTee } from '@golf-community/rules/courses/teeDraft';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import useTeeForm from './useTeeForm';

/** A `useTeeForm` whose pars and stroke indexes follow who the tee is rated for, until the golfer types in that column. */
export default function useNewTeeForm(course) {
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
