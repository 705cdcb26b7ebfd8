import { ALLOWANCES, VISIBILITIES } from '../../../constants/rounds.constants';
import { layoutOptions } from '../../../helpers/Courses/courseText.helper';
import { RowGroup, Section } from '../../Common';
import OptionPickerRow from '../OptionPickerRow';

export default function RoundOptions({ setup: { tee, plan, set } }) {
  const { request, layouts, holeNumbers, usualAllowance } = plan;
  const allowance = request.allowance ?? usualAllowance;
  const allowanceHint = (percent) =>
    ({ 0: 'Everyone plays off scratch', [usualAllowance]: 'Usual for this game' })[percent];

  return (
    <Section title="Details">
      <RowGroup>
        <OptionPickerRow
          title="Holes"
          options={layoutOptions(layouts, tee)}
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
          options={[...new Set([...ALLOWANCES, allowance])].map((value) => ({
            value,
            label: `${value}%`,
            hint: allowanceHint(value),
          }))}
          value={allowance}
          onChange={(percent) => set({ allowance: percent === usualAllowance ? null : percent })}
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
