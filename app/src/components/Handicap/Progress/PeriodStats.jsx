import { useState } from 'react';
import { counted, dotted } from '../../../helpers/Common/wording.helper';
import { changeIn, FIGURES, figureText } from '../../../helpers/Handicap/figures.helper';
import styles from '../../../styles/Handicap/handicap.styles';
import { ListRow, Notice, RowGroup, Section, Segments, Stack, Text } from '../../Common';
import FairwayMisses from './FairwayMisses';
import ScoreSpread from './ScoreSpread';

const PERIOD_OPTIONS = [
  { value: 'last5', label: 'Last 5' },
  { value: 'last20', label: 'Last 20' },
  { value: 'all', label: 'All rounds' },
];

function FigureRow({ name, now, before }) {
  const hasEarlier = before?.value != null;
  const change = hasEarlier && changeIn(name, now.value, before.value);
  return (
    <ListRow
      accessible
      title={FIGURES[name].label}
      subtitle={dotted([counted(now.holes, 'hole'), hasEarlier && `was ${figureText(name, before.value)}`])}
      trailing={
        <Stack gap="none" style={styles.rightAligned}>
          <Text variant="heading" figures maxFontSizeMultiplier={1.4}>
            {figureText(name, now.value)}
          </Text>
          {change ? (
            <Text variant="tag" tone={change.tone} maxFontSizeMultiplier={1.4}>
              {change.text}
            </Text>
          ) : null}
        </Stack>
      }
    />
  );
}

export default function PeriodStats({ periods }) {
  const [period, setPeriod] = useState('last5');
  const { now, before } = periods[period];
  const recorded = Object.keys(FIGURES).filter((name) => now.figures[name].value !== null);
  const unrecorded = Object.keys(FIGURES).filter((name) => !recorded.includes(name));

  return (
    <>
      <Section title="Averages">
        <Segments label="Period" options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
        <Text variant="small" tone="third">
          {before
            ? `Your last ${now.rounds} rounds, against the ${before.rounds} before`
            : `Your ${counted(now.rounds, 'round')} so far`}
        </Text>
        <RowGroup>
          {recorded.map((name) => (
            <FigureRow key={name} name={name} now={now.figures[name]} before={before?.figures[name]} />
          ))}
        </RowGroup>
        {unrecorded.length > 0 && (
          <Notice
            tint="neutral"
            message={`Not recorded in these rounds: ${unrecorded.map((name) => FIGURES[name].label.toLowerCase()).join(', ')}.`}
          />
        )}
      </Section>
      <FairwayMisses {...now.fairwaySides} />
      <ScoreSpread now={now.spread} before={before?.spread} />
    </>
  );
}
