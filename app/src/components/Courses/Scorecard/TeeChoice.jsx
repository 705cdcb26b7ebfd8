import { teeTitle } from '@golf-community/rules/courses/tees';
import { ChipChoice } from '../../Common';

export default function TeeChoice({ tees, tee, onChange, titleOf = teeTitle }) {
  if (tees.length < 2) return null;
  const options = tees.map((each) => ({
    value: each.id,
    label: titleOf(each),
    icon: each.own ? 'account-edit-outline' : null,
  }));
  return <ChipChoice scroll label="Tee" options={options} value={tee.id} onChange={onChange} />;
}
