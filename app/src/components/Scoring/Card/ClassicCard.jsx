import { ninesOf } from '@golf-community/rules/round/cardProgress';
import { Card } from '../../Common';
import GridNine from './GridNine';

/** The classic card. `players` are some of the Card's, all by default. `onPressHole(number, player)` is optional. */
export default function Scorecard({ card, players = card.players, onPressHole, style }) {
  const nines = ninesOf(card);
  return (
    <Card flush style={style}>
      {nines.map((nine) => (
        <GridNine
          key={nine.label}
          {...nine}
          players={players}
          game={card.game}
          showsTotal={nine === nines.at(-1)}
          onPressHole={onPressHole}
        />
      ))}
    </Card>
  );
}
