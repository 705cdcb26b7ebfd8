import { formatHandicap } from '@golf-community/rules/common/format';
import { ROUNDS_FOR_AN_INDEX } from '@golf-community/rules/handicap/handicap';
import { View } from 'react-native';
import {
  clubIndexAge,
  INDEX_NAMES,
  indexMove,
  indexSource,
  roundsToGo,
} from '../../helpers/Handicap/handicapText.helper';
import useSession from '../../hooks/Account/useSession';
import styles from '../../styles/Handicap/handicap.styles';
import { Panel, Row, Stack, Text } from '../Common';

/** The one figure that the golfer's games use. */
export default function IndexHero({ record, inUse = 'app' }) {
  const { user } = useSession();
  return (
    <Panel dark style={styles.hero}>
      <Text variant="eyebrow" tone="sky">
        {inUse === 'app' ? 'Handicap index' : INDEX_NAMES[inUse]}
      </Text>
      {inUse === 'club' && <Headline index={user.clubIndex} source={clubIndexAge(user)} />}
      {inUse === 'whs' && (
        <Headline index={record.whs.index} source={`From your last ${record.whs.scores.length} scores`} />
      )}
      {inUse === 'app' &&
        (record.index === null ? <NoIndexYet submitted={record.rounds.length} /> : <CurrentIndex {...record} />)}
    </Panel>
  );
}

function Headline({ index, source, children }) {
  return (
    <>
      <Row spread wrap>
        <Text variant="display" tone="onDark" figures aria-label={`Index ${formatHandicap(index)}`}>
          {formatHandicap(index)}
        </Text>
        {children}
      </Row>
      <Text tone="onDarkSecond">{source}</Text>
    </>
  );
}

function CurrentIndex({ index, lowIndex, rounds }) {
  return (
    <>
      <Headline index={index} source={indexSource(rounds)}>
        <Stack gap="none" accessible style={styles.rightAligned}>
          <Text variant="caption" tone="onDarkSecond">
            Lowest ever
          </Text>
          <Text variant="subheading" tone="onDark" figures>
            {formatHandicap(lowIndex)}
          </Text>
        </Stack>
      </Headline>
      <Text variant="small" tone="onDarkSecond" style={styles.heroFacts}>
        Latest round: {rounds[0].courseName}. {indexMove(rounds[0])}
      </Text>
    </>
  );
}

function NoIndexYet({ submitted }) {
  return (
    <>
      <Text variant="title" tone="onDark">
        Submit {ROUNDS_FOR_AN_INDEX} rounds
      </Text>
      <Row
        role="progressbar"
        aria-label="Rounds submitted"
        aria-valuemin={0}
        aria-valuemax={ROUNDS_FOR_AN_INDEX}
        aria-valuenow={submitted}
      >
        {Array.from({ length: ROUNDS_FOR_AN_INDEX }, (_, step) => (
          <View key={step} style={[styles.step, step < submitted && styles.doneStep]} />
        ))}
      </Row>
      <Text tone="onDarkSecond">
        {submitted === 0 ? 'Any three 18-hole rounds will do' : roundsToGo(submitted)}. Old paper cards count too.
      </Text>
    </>
  );
}
