import { formatHandicap } from '@golf-community/rules/common/format';
import { FEWEST_PEERS } from '@golf-community/rules/handicap/peers';
import { FIGURES, figureText, meritOf } from '../../../helpers/Handicap/figures.helper';
import { usePeers } from '../../../hooks/Handicap/useHandicap';
import { Notice, QueryState, RowGroup, Section, Text } from '../../Common';
import VersusRow from '../../Rounds/Summary/VersusRow';

const sideOf = (name, value) => (value === null ? {} : { value: figureText(name, value), merit: meritOf(name, value) });

function Beside({ mine, peers: { range, golfers, figures } }) {
  if (!range)
    return (
      <Notice tint="neutral" message="Once you have a handicap, your figures show beside those of golfers near it." />
    );
  const off = `off ${formatHandicap(range.from, 0)} to ${formatHandicap(range.to, 0)}`;
  const names = Object.keys(FIGURES).filter((name) => figures?.[name] != null);
  if (names.length === 0) {
    return (
      <Notice
        tint="neutral"
        message={`This shows once ${FEWEST_PEERS} other golfers ${off} have finished rounds that are not private.`}
      />
    );
  }
  return (
    <>
      <Text variant="small" tone="third">
        {`Your last ${mine.rounds === 1 ? 'round' : `${mine.rounds} rounds`}, beside the average of ${golfers} golfers ${off}.`}
      </Text>
      <RowGroup>
        <VersusRow label="Average" left={{ value: 'You' }} right={{ value: 'Them' }} />
        {names.map((name) => (
          <VersusRow
            key={name}
            label={FIGURES[name].label}
            left={sideOf(name, mine.figures[name].value)}
            right={sideOf(name, figures[name])}
          />
        ))}
      </RowGroup>
    </>
  );
}

export default function GolfersLikeMe({ mine }) {
  return (
    <Section title="Golfers near your handicap">
      <QueryState query={usePeers()}>{(peers) => <Beside mine={mine} peers={peers} />}</QueryState>
    </Section>
  );
}
