import MomentField from './MomentField';

/** `value`, `min` and `max` are days written YYYY-MM-DD. */
export default function DateField(props) {
  return <MomentField mode="date" {...props} />;
}
