import { formatName } from '@golf-community/rules/games/offers';
import { betText, isHeadToHead } from '../../helpers/Games/standing.helper';
import useStanding from '../../hooks/Games/useStanding';
import { Panel, Row, Stack, Text } from '../Common';
import GrossOrNet from './GrossOrNet';
import HoleStrip from './HoleStrip';
import ResultBoard from './ResultBoard';

function Bets({ card, bets }) {
  return bets.map((bet) => (
    <Row key={bet.name} accessible spread wrap>
      <Text variant="small" tone="onDarkSecond">
        {bet.result && !bet.settled ? `${bet.name}, ended early` : bet.name}
      </Text>
      <Text variant="label" tone="onDark">
        {betText(card, bet, { named: false })}
      </Text>
    </Row>
  ));
}

/** How one game stands. Draws nothing where each golfer plays only their own ball. */
export default function GameResult({ card, result }) {
  const { summary, net, setNet } = useStanding(card, result);
  if (!summary) return null;
  return (
    <Stack gap="md">
      <Panel dark>
        <Stack gap="none">
          <Text variant="eyebrow" tone="sky">
            {formatName(result)}
          </Text>
          <Text variant="subheading" tone="onDark">
            {summary.headline}
          </Text>
          <Text variant="small" tone="onDarkSecond">
            {summary.detail}
          </Text>
        </Stack>
        {result.bets.length > 1 && <Bets card={card} bets={result.bets} />}
        {isHeadToHead(result) && <HoleStrip card={card} result={result} />}
      </Panel>
      {setNet && <GrossOrNet label="Rank by" net={net} onChange={setNet} />}
      {!isHeadToHead(result) && <ResultBoard card={card} result={result} net={net} />}
    </Stack>
  );
}
