import { sum } from '@golf-community/rules/common/arithmetic';
import { formatStrokes } from '@golf-community/rules/common/format';
import { EXPECTED_NINE, expectedNine } from '@golf-community/rules/handicap/nines';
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

/** Half an eighteen's rating can have a second decimal. */
const ratingOf = ({ courseRating }) => courseRating.toFixed(2).replace(/0$/, '');

function cardSteps(round, holes) {
  const { indexBefore, slope, par, gross } = round;
  const index = `${holes.length === 9 ? 'Half of index' : 'Index'} ${formatDifferential(indexBefore)}`;
  return [
    {
      title: 'Course handicap',
      subtitle:
        indexBefore === null
          ? 'You had no index yet'
          : `${index} × ${slope} ÷ ${STANDARD_SLOPE} + (${ratingOf(round)} − ${par})`,
      figure: formatStrokes(round.courseHandicap),
    },
    { title: 'Gross', subtitle: gross === null && 'No total after a pick-up', figure: gross ?? '—' },
    { title: 'Adjusted gross', subtitle: adjustmentText(holes), figure: round.adjustedGross },
  ];
}

function differentialSteps({ nineDifferential, expectedFrom, differential, ...round }) {
  const formula = `(${STANDARD_SLOPE} ÷ ${round.slope}) × (${round.adjustedGross} − ${ratingOf(round)})`;
  const last = { title: 'Differential', figure: formatDifferential(differential) };
  if (nineDifferential == null) return [{ ...last, subtitle: formula }];

  const played = { title: 'The nine played', subtitle: formula, figure: formatDifferential(nineDifferential) };
  if (expectedFrom === null) return [played, { ...last, subtitle: 'The other nine waits for your first estimate' }];
  const expected = {
    title: 'The nine expected',
    subtitle: `${EXPECTED_NINE.share} × index ${formatDifferential(expectedFrom)} + ${EXPECTED_NINE.plus}`,
    figure: formatDifferential(expectedNine(expectedFrom)),
  };
  return [played, expected, { ...last, subtitle: 'The two together, rounded once' }];
}

/** From a score to its differential. A total has no `holes`. */
export default function WorkingSteps({ round, holes }) {
  const tee = [round.teeName, round.par && `par ${round.par}`].filter(Boolean).join(', ');
  const steps = [
    { title: 'Rating / slope', subtitle: tee, figure: `${ratingOf(round)} / ${round.slope}` },
    ...(holes
      ? cardSteps(round, holes)
      : [{ title: 'Total', subtitle: 'As entered, with no hole cut', figure: round.gross }]),
    ...differentialSteps(round),
  ];
  return (
    <RowGroup>
      {steps.map((step) => (
        <Step key={step.title} {...step} />
      ))}
    </RowGroup>
  );
}
