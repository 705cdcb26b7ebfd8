import { Notice, Stack } from '../Common';
import { CountryField, CourseField, FormField } from '../Common/Form';

export default function ProfileFields({ form, refusal }) {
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
      <FormField form={form} name="homeCourseId" as={CourseField} label="Home course" hint="Optional." optional />
    </Stack>
  );
}
