import { useState } from 'react';
import { FIGURES, PERIOD_OPTIONS } from '../../constants/progress.constants';
import { counted } from '../../helpers/cardText.helper';
import { RowGroup, Segments, Text } from '../Common';
import FigureRow from './FigureRow';
import ScoreSpread from './ScoreSpread';

export default function PeriodStats({ periods }) {
  const [period, setPeriod] = useState('last5');
  const { now, before } = periods[period];
  return (
    <>
      <Segments label="Period" options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
      <Text variant="small" tone="third">
        {before
          ? `Your last ${now.rounds} rounds, against the ${before.rounds} before`
          : `Your ${counted(now.rounds, 'round')} so far`}
      </Text>
      <RowGroup>
        {Object.keys(FIGURES).map((name) => (
          <FigureRow key={name} name={name} now={now.figures[name]} before={before?.figures[name]} />
        ))}
      </RowGroup>
      <ScoreSpread now={now.spread} before={before?.spread} />
    </>
  );
}
