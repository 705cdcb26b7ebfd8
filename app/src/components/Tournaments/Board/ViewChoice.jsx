import { GAMES } from '@golf-community/rules/games/games';
import { divisionsOf } from '@golf-community/rules/tournaments/tournament';
import { ChipChoice, Stack } from '../../Common';
import GrossOrNet from '../../Games/GrossOrNet';

/** Gross or net, and the division. Its value is `{ net, division }`. */
export default function ViewChoice({ event: { format, divisionLimits }, value, onChange }) {
  const divisions = divisionsOf(divisionLimits).map(({ letter, band }) => ({
    value: letter,
    label: `${letter}: ${band}`,
  }));
  const { grossAndNet } = GAMES[format];
  if (!grossAndNet && divisions.length === 0) return null;
  return (
    <Stack gap="xs">
      {grossAndNet && <GrossOrNet label="Score" net={value.net} onChange={(net) => onChange({ ...value, net })} />}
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
