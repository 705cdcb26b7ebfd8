import { Notice, Stack } from '../Common';
import { CountryField, CourseField, FormField } from '../Form';

export default function ProfileFields({ form, refusal }) {
  return (
    <Stack gap="lg">
      {refusal && <Notice tint="bad" message={refusal.message} />}
      <FormField
        form={form}
        name="displayName"
        label="Name"
        hint="Shown on scorecards and to friends."
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormField form={form} name="country" as={CountryField} label="Home country" />
      <FormField form={form} name="homeCourseId" as={CourseField} label="Home course" hint="Optional." optional />
    </Stack>
  );
}
