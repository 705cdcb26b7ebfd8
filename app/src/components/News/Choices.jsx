import { OptionRow, RowGroup } from '../Common';

export default function Choices({ options, value, onChange }) {
  return (
    <RowGroup>
      {options.map((option, at) => (
        <OptionRow key={at} title={option} chosen={at === value} onPress={() => onChange(at)} />
      ))}
    </RowGroup>
  );
}
