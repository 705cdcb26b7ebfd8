import { formatHandicap, formatStrokes, formatToPar } from '@golf-community/rules/common/format';
import { nextRoundOutlook, scoreDifferential } from '@golf-community/rules/handicap/handicap';
import { formatDifferential } from '../../helpers/Handicap/handicapText.helper';
import styles from '../../styles/Handicap/handicap.styles';
import { ListRow, Panel, RowGroup, Section, Text } from '../Common';

const STROKES_BETTER = [0, 2, 4, 6];

export default function Outlook({ record: { index, rounds }, tee }) {
  const differentials = rounds.map((round) => round.differential).reverse();
  const { handicap, target, worst, indexAfter } = nextRoundOutlook(differentials, tee);
  const risk = worst > index ? `A bad day could raise it to ${formatHandicap(worst)}.` : 'No score today can raise it.';

  return (
    <>
      <Panel dark style={styles.hero}>
        <Text variant="eyebrow" tone="sky">
          To go below {formatHandicap(index)}
        </Text>
        <Text variant="title" tone="onDark" figures>
          {target === null ? 'Not in one round' : `${target} or better`}
        </Text>
        <Text tone="onDarkSecond">
          {target === null
            ? ''
            : `That is ${formatToPar(target - tee.par)}, with no hole counting more than net double bogey. `}
          You play off {formatStrokes(handicap)} from this tee.
        </Text>
        <Text variant="small" tone="onDarkSecond" style={styles.heroFacts}>
          {risk}
        </Text>
      </Panel>
      {target !== null && (
        <Section title="Your new index">
          <RowGroup>
            {STROKES_BETTER.map((better) => target - better).map((score) => (
              <ListRow
                key={score}
                title={`Shoot ${score}`}
                subtitle={`Differential ${formatDifferential(scoreDifferential(score, tee))}`}
                value={formatHandicap(indexAfter(score))}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
