import { givesStrokes } from '@golf-community/rules/games/setup';
import { VISIBILITIES } from '../../../constants/rounds.constants';
import { layoutOptions } from '../../../helpers/Courses/courseText.helper';
import { allowanceOptions } from '../../../helpers/Rounds/roundText.helper';
import { RowGroup, Section } from '../../Common';
import OptionPickerRow from '../OptionPickerRow';

export default function RoundOptions({ setup: { tee, plan, set } }) {
  const { request, layouts, holeNumbers, usualAllowance } = plan;
  const allowance = request.allowance ?? usualAllowance;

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
        {givesStrokes(plan.round.main) && (
          <OptionPickerRow
            title="Allowance"
            options={allowanceOptions(usualAllowance, allowance)}
            value={allowance}
            onChange={(percent) => set({ allowance: percent === usualAllowance ? null : percent })}
          />
        )}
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
