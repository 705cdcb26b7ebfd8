import { SwitchRow } from '../../Common';
import { FormField } from '../../Common/Form';

export default function GroupFields({ form }) {
  return (
    <>
      <FormField form={form} name="name" label="Group name" placeholder="Sunday Swindle" autoCapitalize="words" />
      <FormField
        form={form}
        name="open"
        as={SwitchRow}
        label="Open to all"
        hint="Any golfer can join and read every post, old ones too. While this is off, you approve or invite each member."
      />
    </>
  );
}
