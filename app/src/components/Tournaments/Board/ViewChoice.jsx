import { divisionsOf } from '@golf-community/rules/tournaments/tournament';
import { ChipChoice, Segments, Stack } from '../../Common';

const SCORES = [
  { value: false, label: 'Gross' },
  { value: true, label: 'Net' },
];

/** Gross or net, and the division. Its value is `{ net, division }`. */
export default function ViewChoice({ event: { format, divisionLimits }, value, onChange }) {
  const divisions = divisionsOf(divisionLimits).map(({ letter, band }) => ({
    value: letter,
    label: `${letter}: ${band}`,
  }));
  if (format !== 'stroke' && divisions.length === 0) return null;
  return (
    <Stack gap="xs">
      {format === 'stroke' && (
        <Segments label="Score" options={SCORES} value={value.net} onChange={(net) => onChange({ ...value, net })} />
      )}
      {divisions.length > 0 && (
        <ChipChoice
          scroll
          label="Division"
          options={[{ value: null, label: 'Overall' }, ...divisions]}
          value={value.division}
          onChange={(division) => onChange({ ...value, division })}
        />
      )}
    </Stack>
  );
}
