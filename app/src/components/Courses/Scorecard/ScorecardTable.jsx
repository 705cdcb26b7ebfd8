import { scorecardLines, totalOf } from '@golf-community/rules/courses/scorecard';
import { useWindowDimensions, View } from 'react-native';
import { formatLength, strokesText, teePaint } from '../../../helpers/Courses/courseText.helper';
import styles from '../../../styles/Courses/scorecardTable.styles';
import { size, space } from '../../../theme';
import { Panel, Text } from '../../Common';
import StrokeDots from './StrokeDots';

const SIZE = { heading: 40, line: 34, column: 44 };
const LARGEST_TEXT = 1.5;

const useTextScale = () => Math.min(useWindowDimensions().fontScale, LARGEST_TEXT);

/** As many tees as fit beside the hole, par and index, around the chosen one. A cut-off column would show a wrong figure. */
function useTeesThatFit(tees, chosen) {
  const width = Math.min(useWindowDimensions().width, size.column) - 2 * space.lg;
  const columnCount = Math.max(1, Math.floor(width / (SIZE.column * useTextScale())) - 3);
  const first = Math.max(0, Math.min(tees.indexOf(chosen) - Math.floor(columnCount / 2), tees.length - columnCount));
  return tees.slice(first, first + columnCount);
}

/** Columns stand side by side, so every line has one height, which grows with the phone's text size. */
function Column({ title, paint, lines, figureOf, markOf, spokenOf, strong, style }) {
  const scale = useTextScale();
  const text = { maxFontSizeMultiplier: LARGEST_TEXT, numberOfLines: 1 };
  return (
    <View aria-hidden={!spokenOf} style={[styles.column, style]}>
      <View style={[styles.heading, { height: SIZE.heading * scale }, paint && { backgroundColor: paint.ground }]}>
        <Text variant="tag" tone={paint?.tone} centred {...text} numberOfLines={2}>
          {title}
        </Text>
      </View>
      {lines.map((line) => (
        <View
          key={line.label}
          {...(spokenOf && { accessible: true, role: 'img', 'aria-label': spokenOf(line) })}
          style={[styles.cell, { height: SIZE.line * scale }, line.isTotal && styles.totalCell]}
        >
          <Text
            variant={strong || line.isTotal ? 'label' : 'small'}
            tone={line.isTotal ? 'onDark' : 'ink'}
            figures
            {...text}
          >
            {figureOf(line)}
          </Text>
          {markOf?.(line)}
        </View>
      ))}
    </View>
  );
}

/** Holes down the page, a column of lengths for each of `tees`, and the par, index and `strokes` of the chosen `tee`. */
export default function ScorecardTable({ tee, tees, unit, strokes }) {
  const lines = scorecardLines(tee.holes.length);
  const figure = ({ holes }, name, { from, to }) => totalOf(holes.slice(from, to), name);
  const indexOf = (line) => (line.isTotal ? null : tee.holes[line.from].strokeIndex);
  const strokesOn = (line) => (line.isTotal ? 0 : strokes?.[line.from]);
  const measured = tees.filter(({ holes }) => holes.length === tee.holes.length && holes.some((hole) => hole[unit]));
  const shown = useTeesThatFit(measured, tee);

  const spokenOf = (line) =>
    [
      line.isTotal ? line.label : `Hole ${line.label}`,
      formatLength(figure(tee, unit, line), unit),
      `par ${figure(tee, 'par', line)}`,
      indexOf(line) && `stroke index ${indexOf(line)}`,
      strokesText(strokesOn(line)),
    ]
      .filter(Boolean)
      .join(', ');

  return (
    <Panel flush style={styles.table}>
      <Column strong title="Hole" lines={lines} figureOf={(line) => line.label} spokenOf={spokenOf} />
      {shown.map((each) => (
        <Column
          key={each.id}
          title={each.name}
          paint={teePaint(each.name)}
          lines={lines}
          figureOf={(line) => figure(each, unit, line) ?? '–'}
          strong={each === tee}
          style={[styles.ruled, each === tee && styles.chosenColumn]}
        />
      ))}
      <Column strong title="Par" lines={lines} figureOf={(line) => figure(tee, 'par', line)} style={styles.ruled} />
      <Column
        title="SI"
        lines={lines}
        figureOf={(line) => (line.isTotal ? null : (indexOf(line) ?? '–'))}
        markOf={(line) => <StrokeDots strokes={strokesOn(line)} />}
        style={styles.ruled}
      />
    </Panel>
  );
}
