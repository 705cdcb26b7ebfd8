import { cardLines, totalOf } from '@golf-community/rules/printedCard';
import { useFormState, useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import styles from '../../styles/cardGrid.styles';
import { Card, Row, Text } from '../Common';
import CardBox from './CardBox';

const FIGURES = ['par', 'strokeIndex', 'length'];

function TextLine({ texts: [label, ...figures], variant, style }) {
  return (
    <Row style={style}>
      <Text variant={variant} centred style={styles.lineLabel}>
        {label}
      </Text>
      {figures.map((text, column) => (
        <Text key={FIGURES[column]} variant={variant} centred figures fill>
          {text}
        </Text>
      ))}
    </Row>
  );
}

/** Totals to check against the paper card. */
function TotalLine({ form, line }) {
  const holes = useWatch({ control: form.control, name: 'holes' }).slice(line.from, line.to);
  const figures = holes.map(({ par, length }) => ({ par: Number(par), length: Number(length) }));
  const texts = [line.label, totalOf(figures, 'par') || '', '', totalOf(figures, 'length') || ''];
  return <TextLine texts={texts} variant="label" style={styles.total} />;
}

/** The holes of a `useTeeForm`. Typing runs down a column and on to the next, as the eye runs along the paper card. */
export default function CardGrid({ form }) {
  const [holeCount, unit] = useWatch({ control: form.control, name: ['holeCount', 'unit'] });
  const { errors } = useFormState({ control: form.control });
  const titles = { par: 'Par', strokeIndex: 'Stroke index', length: unit === 'yards' ? 'Yards' : 'Metres' };

  function moveOn(at, column) {
    const [nextAt, figure] = at + 1 < holeCount ? [at + 1, FIGURES[column]] : [0, FIGURES[column + 1]];
    if (figure) form.setFocus(`holes.${nextAt}.${figure}`);
    else Keyboard.dismiss();
  }

  function holeLine({ label, from: at }) {
    const { par, strokeIndex, yards, metres } = errors.holes?.[at] ?? {};
    const refusals = { par, strokeIndex, length: yards ?? metres };
    const refusal = Object.values(refusals).find(Boolean);
    return (
      <View key={label}>
        <Row style={styles.hole}>
          <Text variant="strong" centred figures style={styles.lineLabel}>
            {label}
          </Text>
          {FIGURES.map((figure, column) => (
            <CardBox
              key={figure}
              {...{ form, at, figure }}
              label={`Hole ${label} ${titles[figure].toLowerCase()}`}
              refused={Boolean(refusals[figure])}
              onDone={() => moveOn(at, column)}
            />
          ))}
        </Row>
        {refusal && (
          <Text role="alert" variant="small" tone="bad" style={styles.error}>
            {refusal.message}
          </Text>
        )}
      </View>
    );
  }

  return (
    <Card flush>
      <TextLine texts={['Hole', ...Object.values(titles)]} variant="tag" style={styles.headings} />
      {cardLines(holeCount).map((line) =>
        line.isTotal ? <TotalLine key={line.label} form={form} line={line} /> : holeLine(line),
      )}
    </Card>
  );
}
