import { formatToPar } from '@golf-community/rules/common/format';
import { pointsText } from '../../helpers/Scoring/cardText.helper';
import RowTotal from './RowTotal';

export default function RoundResult({ game, result: { gross, toPar, points } }) {
  const [figure, unit] = pointsText({ points }, game, 'long')?.split(' ') ?? [];
  if (figure) return <RowTotal figure={figure} note={unit} />;
  return gross === null ? <RowTotal note="No total" /> : <RowTotal figure={gross} note={formatToPar(toPar)} />;
}
