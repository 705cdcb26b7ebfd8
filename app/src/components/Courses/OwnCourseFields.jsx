import { CountryField, FormField } from '../Common/Form';

export default function OwnCourseFields({ form }) {
  return (
    <>
      <FormField form={form} name="name" label="Course name" autoCapitalize="words" />
      <FormField form={form} name="town" label="Town" hint="Optional." autoCapitalize="words" />
      <FormField form={form} name="country" as={CountryField} />
    </>
  );
}
