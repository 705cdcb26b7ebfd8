import { useState } from 'react';
import { counted } from '../../../helpers/Common/wording.helper';
import styles from '../../../styles/Handicap/handicap.styles';
import { ListRow, Notice, RowGroup, Segments, Stack, Text } from '../../Common';
import ScoreSpread from './ScoreSpread';

const PERIOD_OPTIONS = [
  { value: 'last5', label: 'Last 5' },
  { value: 'last20', label: 'Last 20' },
  { value: 'all', label: 'All rounds' },
];

const strokes = (label, decimals = 1) => ({ label, decimals, unit: '', higherIsBetter: false });
const share = (label) => ({ label, decimals: 0, unit: '%', higherIsBetter: true });

const FIGURES = {
  score: strokes('Scoring average'),
  putts: strokes('Putts a round'),
  fairways: share('Fairways hit'),
  greens: share('Greens in regulation'),
  scrambling: share('Scrambling'),
  penalties: strokes('Penalties a round'),
  par3: strokes('Par 3s', 2),
  par4: strokes('Par 4s', 2),
  par5: strokes('Par 5s', 2),
};

function FigureRow({ name, now, before }) {
  const { label, decimals, unit, higherIsBetter } = FIGURES[name];
  const shown = (value) => value.toFixed(decimals);
  const change = before?.value == null ? null : shown(now.value) - shown(before.value);
  const isBetter = change > 0 === higherIsBetter;
  const earlier = change === null ? '' : ` · was ${shown(before.value)}${unit} over ${before.holes}`;
  return (
    <ListRow
      accessible
      title={label}
      subtitle={`${counted(now.holes, 'hole')}${earlier}`}
      trailing={
        <Stack gap="none" style={styles.rightAligned}>
          <Text variant="heading" figures>
            {shown(now.value) + unit}
          </Text>
          {change ? (
            <Text variant="tag" tone={isBetter ? 'good' : 'bad'}>
              {shown(Math.abs(change))}
              {unit && ' pts'} {isBetter ? 'better' : 'worse'}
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
      <ScoreSpread now={now.spread} before={before?.spread} />
    </>
  );
}
