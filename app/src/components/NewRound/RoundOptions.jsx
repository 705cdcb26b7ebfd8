import { VISIBILITIES } from '../../constants/rounds.constants';
import { RowGroup, Section } from '../Common';
import OptionPickerRow from '../Rounds/OptionPickerRow';

const LAYOUT_LABELS = { front: 'Front nine', back: 'Back nine', twice: '18, twice round' };
const ALLOWANCES = [100, 95, 90, 85, 80, 75, 50, 0];

export default function RoundOptions({ setup: { tee, plan, set } }) {
  const { request, layouts, holeNumbers, usualAllowance } = plan;
  const allowanceHint = (percent) =>
    ({ 0: 'Everyone plays off scratch', [usualAllowance]: 'Usual for this game' })[percent];

  return (
    <Section title="Details">
      <RowGroup>
        <OptionPickerRow
          title="Holes"
          options={layouts.map((value) => ({ value, label: LAYOUT_LABELS[value] ?? `All ${tee.holes.length}` }))}
          value={request.layout}
          onChange={(layout) => set({ layout, startHole: null })}
        />
        <OptionPickerRow
          title="Start on"
          options={holeNumbers.map((value) => ({ value, label: `Hole ${value}` }))}
          value={request.startHole}
          onChange={(startHole) => set({ startHole })}
        />
        <OptionPickerRow
          title="Allowance"
          options={[...new Set([...ALLOWANCES, request.allowance])].map((value) => ({
            value,
            label: `${value}%`,
            hint: allowanceHint(value),
          }))}
          value={request.allowance}
          onChange={(allowance) => set({ allowance })}
        />
        <OptionPickerRow
          title="Seen by"
          options={VISIBILITIES}
          value={request.visibility}
          onChange={(visibility) => set({ visibility })}
        />
      </RowGroup>
    </Section>
  );
}
