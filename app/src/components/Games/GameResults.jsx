import { formatName } from '@golf-community/rules/games/offers';
import { ownGames } from '@golf-community/rules/games/setup';
import { lineOf } from '@golf-community/rules/round/roundRights';
import { useState } from 'react';
import { balanceText } from '../../helpers/Games/stakes.helper';
import { standingSummary } from '../../helpers/Games/standing.helper';
import useSession from '../../hooks/Account/useSession';
import useStanding from '../../hooks/Games/useStanding';
import { ListRow, RowGroup } from '../Common';
import GameResult from './GameResult';
import GameSheet from './GameSheet';

function GameRow({ card, result, onPress }) {
  const { summary } = useStanding(card, result);
  const balance = result.balances[lineOf(card, useSession().user.id)?.id];
  return (
    <ListRow
      title={formatName(result)}
      subtitle={result.id === card.id ? 'Strokes, and hole by hole' : summary?.headline}
      value={balance ? balanceText(balance, card.currency) : null}
      onPress={onPress}
    />
  );
}

/** The main game in full and a row for every game, with what the golfer has won in it. A plain round draws nothing. */
export default function GameResults({ card, onChange }) {
  const [openId, setOpenId] = useState(null);
  const opened = card.games.find(({ id }) => id === openId);
  if (!onChange && ownGames(card).length === 1 && !standingSummary(card)) return null;

  function change() {
    setOpenId(null);
    onChange(openId);
  }

  return (
    <>
      <GameResult card={card} result={card.games[0]} />
      <RowGroup>
        {ownGames(card).map((result) => (
          <GameRow key={result.id} card={card} result={result} onPress={() => setOpenId(result.id)} />
        ))}
      </RowGroup>
      {opened && (
        <GameSheet card={card} result={opened} onChange={onChange && change} onClose={() => setOpenId(null)} />
      )}
    </>
  );
}
