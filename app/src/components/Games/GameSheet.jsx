import { formatStrokes } from '@golf-community/rules/common/format';
import { GAMES, playOf } from '@golf-community/rules/games/games';
import { stakeOf } from '@golf-community/rules/games/options';
import { givesStrokes } from '@golf-community/rules/games/setup';
import { dotted } from '../../helpers/Common/wording.helper';
import { amountText } from '../../helpers/Games/stakes.helper';
import { ballLines } from '../../helpers/Scoring/cardText.helper';
import { Button, Panel, Row, Section, Sheet, Text } from '../Common';
import Balances from './Balances';
import GameResult from './GameResult';
import GameWorking from './GameWorking';

const Note = (props) => <Text variant="small" tone="third" {...props} />;

function Strokes({ card, result }) {
  const lines = ballLines(card).filter(({ id }) => id in result.strokes);
  if (!givesStrokes(result)) return <Note>Played gross, with no strokes given.</Note>;
  return (
    <Section title="Strokes">
      <Panel>
        {lines.map(({ id, name }) => (
          <Row key={id} accessible>
            <Text fill>{name}</Text>
            <Text variant="strong" figures>
              {formatStrokes(result.strokes[id])}
            </Text>
          </Row>
        ))}
        <Note>
          {dotted([
            playOf(result).handicapRule,
            `${result.allowance}% allowance`,
            GAMES[result.game].offLowest && 'Off the lowest',
          ])}
        </Note>
      </Panel>
    </Section>
  );
}

function Winnings({ card, result }) {
  const { label, rule } = stakeOf(result);
  return (
    <Section title="Won and lost">
      <Balances card={card} balances={result.balances} />
      <Note>{`${label}: ${amountText(result.stake, card.currency)}. ${rule}`}</Note>
    </Section>
  );
}

/** All of one game: how it stands, what it has paid, its strokes and each hole's working. */
export default function GameSheet({ card, result, onChange, onClose }) {
  const { name, rule } = GAMES[result.game];
  const label = result.id === card.id ? 'Change stake or options' : 'Change or drop this game';
  return (
    <Sheet
      tall
      title={name}
      onClose={onClose}
      footer={onChange && <Button kind="secondary" label={label} onPress={onChange} />}
    >
      <Text tone="second">{rule}</Text>
      <GameResult card={card} result={result} />
      {result.stake ? <Winnings card={card} result={result} /> : null}
      <Strokes card={card} result={result} />
      <GameWorking card={card} result={result} />
    </Sheet>
  );
}
