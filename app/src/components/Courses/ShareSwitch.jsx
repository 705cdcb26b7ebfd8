import { useWatch } from 'react-hook-form';
import { SwitchRow } from '../Common';
import { FormField } from '../Common/Form';

/** For a form that has `shared`, which is one for a course that others can find. */
export default function ShareSwitch({ form }) {
  const shared = useWatch({ control: form.control, name: 'shared' });
  if (shared === undefined) return null;
  const hint = shared ? 'Your name is not shown.' : 'Seen only by you, and on your rounds.';
  return <FormField form={form} name="shared" as={SwitchRow} label="Share with other golfers" hint={hint} />;
}
