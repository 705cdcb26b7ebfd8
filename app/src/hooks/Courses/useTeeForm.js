import { isSameTee, startsShared } from '@golf-community/rules/courses/ownTees';
import { draftOfTee, holesForNewTee, teeOfDraft } from '@golf-community/rules/courses/teeDraft';
import { sharing, typedTeeSchema } from '@golf-community/rules/schemas/course';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import useLengthUnit from './useLengthUnit';

const NAME_TAKEN = { path: ['name'], error: 'This course already has that tee. Correct it on its scorecard.' };

/** The schema refuses `yards` or `metres`, but the box that must take the focus, and so come into view, is `length`. */
function withLengthErrors({ values, errors }) {
  const inBoxes = ({ yards, metres, ...hole }) => ({ ...hole, length: yards ?? metres });
  return { values, errors: Array.isArray(errors.holes) ? { ...errors, holes: errors.holes.map(inBoxes) } : errors };
}

/**
 * A form whose fields are text, and whose `handleSubmit` gives a valid tee. It starts from any part of one. On a `course`
 * that others can find, the tee also has `shared`.
 */
export function useTeeForm(tee = {}, { schema = typedTeeSchema, course } = {}) {
  const [unit] = useLengthUnit();
  const others = course?.teeSets.filter((other) => !tee.name || !isSameTee(other, tee)) ?? [];
  const isFree = (typed) => !others.some((other) => isSameTee(other, typed));
  const check = (...form) => zodResolver(schema.safeExtend(sharing).refine(isFree, NAME_TAKEN))(...form);
  return useForm({
    defaultValues: {
      ...draftOfTee(tee, unit),
      ...((course?.listed || course?.shared) && { shared: startsShared(course.teeSets, tee) }),
    },
    resolver: (draft, ...rest) => check(teeOfDraft(draft), ...rest).then(withLengthErrors),
  });
}

/** A `useTeeForm` whose pars and stroke indexes follow who the tee is rated for, until the golfer types in that column. */
export function useNewTeeForm(course) {
  const form = useTeeForm({ holes: holesForNewTee(course, null), holeCount: course.holes === 9 ? 9 : 18 }, { course });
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
