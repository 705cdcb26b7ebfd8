import { cardLines, totalOf } from '@golf-community/rules/printedCard';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { formatLength, strokesText, teePaint } from '../../helpers/courseText.helper';
import styles from '../../styles/printedCard.styles';
import { Card, Text } from '../Common';
import StrokeDots from './StrokeDots';

const SIZE = { heading: 40, line: 34, column: 50 };
const LARGEST_TEXT = 1.5;

/** Columns stand side by side, so every line has one height, which grows with the phone's text size. */
function Column({ title, paint, lines, figureOf, markOf, spokenOf, strong, style }) {
  const scale = Math.min(useWindowDimensions().fontScale, LARGEST_TEXT);
  const text = { maxFontSizeMultiplier: LARGEST_TEXT, numberOfLines: 1 };
  return (
    <View aria-hidden={!spokenOf} style={[{ minWidth: SIZE.column * scale }, style]}>
      <View style={[styles.heading, { height: SIZE.heading * scale }, paint && { backgroundColor: paint.ground }]}>
        <Text variant="tag" tone={paint?.tone} {...text}>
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
export default function PrintedCard({ tee, tees, unit, strokes }) {
  const lines = cardLines(tee.holes.length);
  const figure = ({ holes }, name, { from, to }) => totalOf(holes.slice(from, to), name);
  const indexOf = (line) => (line.isTotal ? null : tee.holes[line.from].strokeIndex);
  const strokesOn = (line) => (line.isTotal ? 0 : strokes?.[line.from]);
  const measured = tees.filter(({ holes }) => holes.length === tee.holes.length && holes.some((hole) => hole[unit]));
  const ownColumn = [styles.ruled, measured.length === 0 && styles.column];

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
    <Card flush style={styles.card}>
      <Column strong title="Hole" lines={lines} figureOf={(line) => line.label} spokenOf={spokenOf} />
      {measured.length > 0 && (
        <ScrollView horizontal tabIndex={0} persistentScrollbar contentContainerStyle={styles.teeColumns}>
          {measured.map((each) => (
            <Column
              key={each.id}
              title={each.name}
              paint={teePaint(each.name)}
              lines={lines}
              figureOf={(line) => figure(each, unit, line) ?? '–'}
              strong={each === tee}
              style={[styles.column, styles.ruled, each === tee && styles.chosenColumn]}
            />
          ))}
        </ScrollView>
      )}
      <Column strong title="Par" lines={lines} figureOf={(line) => figure(tee, 'par', line)} style={ownColumn} />
      <Column
        title="SI"
        lines={lines}
        figureOf={(line) => (line.isTotal ? null : (indexOf(line) ?? '–'))}
        markOf={(line) => <StrokeDots strokes={strokesOn(line)} />}
        style={ownColumn}
      />
    </Card>
  );
}
