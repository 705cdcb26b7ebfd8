import { Segments } from '../Common';

const OPTIONS = [
  { value: false, label: 'Gross' },
  { value: true, label: 'Net' },
];

export default function GrossOrNet({ label, net, onChange }) {
  return <Segments label={label} options={OPTIONS} value={net} onChange={onChange} />;
}
