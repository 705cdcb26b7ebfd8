import { formatToPar } from '@golf-community/rules/common/format';
import RowTotal from './RowTotal';

export default function RoundResult({ game, result: { gross, toPar, points } }) {
  if (game === 'stableford' && points !== null) return <RowTotal figure={String(points)} note="points" />;
  return gross === null ? <RowTotal note="No total" /> : <RowTotal figure={gross} note={formatToPar(toPar)} />;
}
