import Chip from './Chip';
import ChipRow from './ChipRow';

/** One of several. Each option is `{ value, label, icon? }`. */
export default function ChipChoice({ label, options, value, onChange, scroll }) {
  return (
    <ChipRow role="radiogroup" aria-label={label} scroll={scroll}>
      {options.map(({ value: own, ...chip }) => (
        <Chip key={String(own)} {...chip} role="radio" selected={own === value} onPress={() => onChange(own)} />
      ))}
    </ChipRow>
  );
}
