import { sum } from '@golf-community/rules/common/arithmetic';
import { formatHandicap, formatStrokes } from '@golf-community/rules/common/format';
import { STANDARD_SLOPE } from '@golf-community/rules/handicap/strokes';
import { counted } from '../../helpers/Common/wording.helper';
import { formatDifferential } from '../../helpers/Handicap/handicapText.helper';
import { ListRow, RowGroup, Text } from '../Common';

const Step = ({ figure, ...row }) => (
  <ListRow
    {...row}
    trailing={
      <Text variant="subheading" figures>
        {figure}
      </Text>
    }
  />
);

function adjustmentText(holes) {
  const holed = holes.filter((hole) => hole.strokes !== null);
  const cut = sum(holed.map((hole) => hole.strokes - hole.counted));
  const pickUps = holes.length - holed.length;
  const changes = [
    cut > 0 && `${counted(cut, 'stroke')} cut`,
    pickUps > 0 && `${counted(pickUps, 'pick-up')} at the cap`,
  ];
  return changes.filter(Boolean).join(', ') || 'No hole went over its cap';
}

export default function WorkingSteps({ round }) {
  const { indexBefore, slope, par, adjustedGross } = round;
  const rating = round.courseRating.toFixed(1);
  const index = indexBefore < 0 ? formatDifferential(indexBefore) : formatHandicap(indexBefore);
  return (
    <RowGroup>
      <Step title="Rating / slope" subtitle={`${round.teeName}, par ${par}`} figure={`${rating} / ${slope}`} />
      <Step
        title="Course handicap"
        subtitle={
          indexBefore === null
            ? 'You had no index yet'
            : `Index ${index} × ${slope} ÷ ${STANDARD_SLOPE} + (${rating} − ${par})`
        }
        figure={formatStrokes(round.courseHandicap)}
      />
      <Step title="Gross" subtitle={round.gross === null && 'No total after a pick-up'} figure={round.gross ?? '—'} />
      <Step title="Adjusted gross" subtitle={adjustmentText(round.holes)} figure={adjustedGross} />
      <Step
        title="Differential"
        subtitle={`(${STANDARD_SLOPE} ÷ ${slope}) × (${adjustedGross} − ${rating})`}
        figure={formatDifferential(round.differential)}
      />
    </RowGroup>
  );
}
