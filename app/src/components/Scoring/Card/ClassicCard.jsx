import { ninesOf } from '@golf-community/rules/round/cardProgress';
import { Panel } from '../../Common';
import GridNine from './GridNine';

/** The classic card. `players` are some of the Card's, all by default. `onPressHole(number, player)` is optional. */
export default function ClassicCard({ card, players = card.players, onPressHole, style }) {
  const nines = ninesOf(card);
  return (
    <Panel flush style={style}>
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
    </Panel>
  );
}
