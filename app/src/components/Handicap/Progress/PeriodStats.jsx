import { useState } from 'react';
import { FIGURES, PERIOD_OPTIONS } from '../../../constants/progress.constants';
import { counted } from '../../../helpers/Scoring/cardText.helper';
import { Notice, RowGroup, Segments, Text } from '../../Common';
import FigureRow from './FigureRow';
import ScoreSpread from './ScoreSpread';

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
