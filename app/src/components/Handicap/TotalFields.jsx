import { FIRST_DAY } from '@golf-community/rules/schemas/round';
import { dayKey } from '../../helpers/Common/calendar.helper';
import { partOn, partsOf } from '../../helpers/Handicap/pastRound.helper';
import { Segments, Tiles } from '../Common';
import { CourseField, DateField, FormField } from '../Common/Form';
import TeeChoice from '../Courses/Scorecard/TeeChoice';

/** Every field of a `useTotalForm`. With `keptHoles`, the score has strokes, and so stays that long. */
export default function TotalFields({ total: { form, courseId, tees, tee, part }, keptHoles }) {
  const set = (name) => (value) => form.setValue(name, value, { shouldDirty: true });
  const parts = partsOf(tee).filter(({ value }) => !keptHoles || (value === 'all') === (keptHoles === 18));

  function choosePart(chosen) {
    if (chosen !== part) form.setValue('par', null);
    set('part')(chosen);
  }

  return (
    <>
      <FormField form={form} name="courseId" as={CourseField} label="Course" optional />
      {!courseId && (
        <FormField form={form} name="courseName" label="Or type its name" autoCapitalize="words" maxLength={200} />
      )}
      <TeeChoice tees={tees} tee={tee} onChange={set('teeId')} />
      {parts.length > 1 && (
        <Segments label="Holes played" options={parts} value={partOn(tee, part)} onChange={choosePart} />
      )}
      <FormField form={form} name="date" as={DateField} label="Date played" min={FIRST_DAY} max={dayKey()} />
      <FormField
        form={form}
        name="gross"
        label="Total"
        hint="Count no hole above net double bogey."
        inputMode="numeric"
        maxLength={3}
      />
      <Tiles gap="md">
        <FormField
          form={form}
          name="courseRating"
          label="Course rating"
          hint={part === 'all' ? 'Like 71.9' : 'Of the nine, like 35.9'}
          inputMode="decimal"
          maxLength={5}
        />
        <FormField form={form} name="slope" label="Slope" hint="55 to 155" inputMode="numeric" maxLength={3} />
      </Tiles>
    </>
  );
}
