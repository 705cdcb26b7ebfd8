import MomentField from './MomentField';

/** `value` is written HH:mm. */
export default function TimeField(props) {
  return <MomentField mode="time" {...props} />;
}
