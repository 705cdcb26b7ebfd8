import { ChipChoice } from '../Common';

export default function CardNumberChoice({ cardNumbers, value, onChange }) {
  const options = cardNumbers.map((number) => ({ value: number, label: `Card ${number}` }));
  return <ChipChoice scroll label="Card" options={options} value={value} onChange={onChange} />;
}
