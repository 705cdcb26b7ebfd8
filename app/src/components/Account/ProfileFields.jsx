import { Notice, Stack } from '../Common';
import { CountryField, CourseField, FormField } from '../Common/Form';
import HandicapField from '../Handicap/HandicapField';

export default function ProfileFields({
  form,
  refusal,
  clubIndexHint = 'Optional. Your official handicap, such as 11.4, to play games off.',
}) {
  return (
    <Stack gap="lg">
      {refusal && <Notice tint="bad" message={refusal.message} />}
      <FormField
        form={form}
        name="displayName"
        label="Name"
        hint="Any golfer can search for it, and anyone can see it on your reviews and in the forum."
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormField form={form} name="country" as={CountryField} label="Home country" />
      <FormField
        form={form}
        name="homeCourseId"
        as={CourseField}
        label="Home course"
        hint="Optional. Other golfers see it by your name."
        optional
      />
      <FormField form={form} name="clubIndex" as={HandicapField} label="Club index" hint={clubIndexHint} />
    </Stack>
  );
}
