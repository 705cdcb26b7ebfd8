import { GENDERS, LENGTH_UNITS } from '../../constants/courses.constants';
import { Section, Segments, Stack, Text } from '../Common';
import { FormField } from '../Form';
import CardGrid from './CardGrid';
import RatingFields from './RatingFields';

const RATED_FOR = [{ value: null, label: 'Everyone' }, ...GENDERS];
const HOLE_COUNTS = [18, 9].map((value) => ({ value, label: `${value} holes` }));

/** Every field of a `useTeeForm`. A tee that is being corrected keeps its number of holes. */
export default function TeeFields({ form, correcting }) {
  return (
    <>
      <FormField form={form} name="name" label="Tee name" placeholder="White, Yellow, Red…" autoCapitalize="words" />
      <Section title="Rating">
        <Text variant="small" tone="third">
          Printed beside the tee on the card. Without it you can score, but not submit for a handicap.
        </Text>
        <RatingFields form={form} />
        <FormField form={form} name="gender" as={Segments} label="Rated for" options={RATED_FOR} />
      </Section>
      <Section title="Holes">
        <Text variant="small" tone="third">
          Type straight down each column: it moves on by itself. Type stroke index 1 as 01, and a length of 45 as 045.
          Only the pars are needed.
        </Text>
        <Stack gap="xs">
          {!correcting && <FormField form={form} name="holeCount" as={Segments} label="Holes" options={HOLE_COUNTS} />}
          <FormField form={form} name="unit" as={Segments} label="The card's lengths" options={LENGTH_UNITS} />
        </Stack>
        <CardGrid form={form} />
      </Section>
    </>
  );
}
