import { convertedLengths } from '@golf-community/rules/courses/teeDraft';
import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { GENDERS, LENGTH_UNITS } from '../../../constants/courses.constants';
import { showToast } from '../../../helpers/Common/toast.helper';
import { Section, Segments, Stack, Text } from '../../Common';
import { FormField } from '../../Common/Form';
import ShareSwitch from '../ShareSwitch';
import NineRatingFields from './NineRatingFields';
import RatingFields from './RatingFields';
import ScorecardGrid from './ScorecardGrid';

const RATED_FOR = [{ value: null, label: 'Everyone' }, ...GENDERS];
const HOLE_COUNTS = [18, 9].map((value) => ({ value, label: `${value} holes` }));

export const TeeNameField = (field) => (
  <FormField name="name" label="Tee name" placeholder="White, Yellow, Red…" autoCapitalize="words" {...field} />
);

export const RatedForField = ({ form }) => (
  <FormField form={form} name="gender" as={Segments} label="Rated for" options={RATED_FOR} />
);

/** Converts the lengths already there, with a way out for a golfer who typed them under the wrong heading. */
function UnitField({ form }) {
  const { value: unit, onChange } = useController({ control: form.control, name: 'unit' }).field;
  const earlier = useRef([]);
  const lengthsNow = () => form.getValues('holes').map((hole) => hole.length);

  function replace(old, fresh) {
    lengthsNow().forEach((length, at) => length === old[at] && form.setValue(`holes.${at}.length`, fresh[at]));
  }

  function convert(to) {
    if (to === unit) return;
    const typed = lengthsNow();
    const converted = convertedLengths(typed, { from: unit, to, earlier: earlier.current });
    replace(typed, converted);
    earlier.current = typed;
    onChange(to);
    if (typed.some(Boolean)) {
      showToast(`Lengths converted to ${to}.`, { label: 'Keep as typed', onPress: () => replace(converted, typed) });
    }
  }

  return <Segments label="The card's lengths" options={LENGTH_UNITS} value={unit} onChange={convert} />;
}

/** Every field of a `useTeeForm`. A tee that is being corrected keeps its number of holes. */
export default function TeeFields({ form, correcting }) {
  return (
    <>
      <TeeNameField form={form} />
      <ShareSwitch form={form} />
      <Section title="Rating">
        <Text variant="small" tone="third">
          Printed beside the tee on the card. Without it you can score, but not submit for a handicap.
        </Text>
        <RatingFields form={form} />
        <NineRatingFields form={form} />
        <RatedForField form={form} />
      </Section>
      <Section title="Holes">
        <Text variant="small" tone="third">
          Type straight down each column: it moves on by itself. Type stroke index 1 as 01, and a length of 45 as 045.
          Only the pars are needed.
        </Text>
        <Stack gap="xs">
          {!correcting && <FormField form={form} name="holeCount" as={Segments} label="Holes" options={HOLE_COUNTS} />}
          <UnitField form={form} />
        </Stack>
        <ScorecardGrid form={form} />
      </Section>
    </>
  );
}
