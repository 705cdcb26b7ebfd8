import { Tiles } from '../../Common';
import { FormField } from '../../Common/Form';

export default function RatingFields({ form, autoFocus }) {
  return (
    <Tiles gap="md">
      <FormField
        form={form}
        name="courseRating"
        label="Course rating"
        hint="Like 71.9"
        inputMode="decimal"
        maxLength={5}
        autoFocus={autoFocus}
      />
      <FormField form={form} name="slope" label="Slope" hint="55 to 155" inputMode="numeric" maxLength={3} />
    </Tiles>
  );
}
