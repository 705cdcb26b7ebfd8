import { scorecardLines, totalOf } from '@golf-community/rules/courses/scorecard';
import { boxesOf, dealFigures } from '@golf-community/rules/courses/teeDraft';
import { useRef } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { showToast } from '../../../helpers/Common/toast.helper';
import styles from '../../../styles/Courses/scorecardGrid.styles';
import { Panel, Row, Text } from '../../Common';
import ScorecardBox from './ScorecardBox';

const FIGURES = ['par', 'strokeIndex', 'length'];

const nameOf = ({ at, figure }) => `holes.${at}.${figure}`;

function TextLine({ texts: [label, ...figures], variant, style }) {
  return (
    <Row style={style}>
      <Text variant={variant} centred maxFontSizeMultiplier={1.4} style={styles.lineLabel}>
        {label}
      </Text>
      {figures.map((text, column) => (
        <Text key={FIGURES[column]} variant={variant} centred figures fill maxFontSizeMultiplier={1.4}>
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
export default function ScorecardGrid({ form }) {
  const [holeCount, unit] = useWatch({ control: form.control, name: ['holeCount', 'unit'] });
  const { errors, isSubmitted } = useFormState({ control: form.control });
  const titles = { par: 'Par', strokeIndex: 'Stroke index', length: unit === 'yards' ? 'Yards' : 'Metres' };

  const boxes = boxesOf(holeCount);
  // The form's own setFocus waits a tick, in which the next digit would land in the old box.
  const inputs = useRef({});
  const moveTo = (place) => (boxes[place] ? inputs.current[nameOf(boxes[place])].focus() : Keyboard.dismiss());

  function type(place, text) {
    const { figures, finished, problem } = dealFigures(text, boxes.slice(place), form.getValues('holes'));
    if (problem) return showToast(problem);
    figures.forEach((figure, step) => form.setValue(nameOf(boxes[place + step]), figure, { shouldDirty: true }));
    if (isSubmitted) form.trigger('holes');
    if (finished) moveTo(place + finished);
  }

  function holeLine({ label, from: at }) {
    const refusals = errors.holes?.[at] ?? {};
    const refusal = FIGURES.map((figure) => refusals[figure]).find(Boolean);
    return (
      <View key={label}>
        <Row style={styles.hole}>
          <Text variant="strong" centred figures style={styles.lineLabel}>
            {label}
          </Text>
          {FIGURES.map((figure, column) => (
            <ScorecardBox
              key={figure}
              form={form}
              name={nameOf({ at, figure })}
              label={`Hole ${label} ${titles[figure].toLowerCase()}`}
              refused={Boolean(refusals[figure])}
              onType={(text) => type(column * holeCount + at, text)}
              onDone={() => moveTo(column * holeCount + at + 1)}
              onInput={(input) => (inputs.current[nameOf({ at, figure })] = input)}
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
    <Panel flush>
      <TextLine texts={['Hole', ...Object.values(titles)]} variant="tag" style={styles.headings} />
      {scorecardLines(holeCount).map((line) =>
        line.isTotal ? <TotalLine key={line.label} form={form} line={line} /> : holeLine(line),
      )}
    </Panel>
  );
}
