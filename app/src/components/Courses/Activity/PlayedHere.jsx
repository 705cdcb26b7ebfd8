import { formatToPar } from '@golf-community/rules/common/format';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ROUTES } from '../../../constants/routes.constants';
import { counted, dotted } from '../../../helpers/Common/wording.helper';
import { Avatar, ListRow, Panel, RowGroup, Section, Stack, StatTiles, Text, Tiles } from '../../Common';

const FRIENDS_SHOWN = 3;

function OwnRecord({ record: { rounds, holes, best, average } }) {
  const hint = holes === 9 ? '9 holes' : null;
  return (
    <Section title="Your record here">
      <StatTiles
        stats={[
          { label: 'Best', value: best, hint },
          { label: 'Average', value: average?.toFixed(1), hint },
          { label: rounds === 1 ? 'Round' : 'Rounds', value: rounds },
        ]}
      />
    </Section>
  );
}

function Friends({ friends }) {
  const [shown, setShown] = useState(FRIENDS_SHOWN);
  const showAll = { label: 'Show all', onPress: () => setShown(Infinity) };
  return (
    <Section title="Friends who have played it" action={friends.length > shown && showAll}>
      <RowGroup>
        {friends.slice(0, shown).map(({ golfer, rounds, holes, best, average }) => (
          <ListRow
            key={golfer.id}
            leading={<Avatar name={golfer.displayName} uri={golfer.avatarUrl} />}
            title={golfer.displayName}
            subtitle={dotted([counted(rounds, 'round'), average && `average ${average.toFixed(1)}`, holes === 9 && '9 holes'])}
            value={best && `Best ${best}`}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function HardestAndEasiest({ courseId, holes }) {
  const navigation = useNavigation();
  return (
    <Section title="How it plays">
      <Tiles>
        {Object.entries({ Hardest: holes[0], Easiest: holes.at(-1) }).map(([label, { number, toPar }]) => (
          <Panel key={label} onPress={() => navigation.navigate(ROUTES.HOLE_GUIDE, { courseId, number })}>
            <Stack gap="none">
              <Text variant="eyebrow" tone="third">
                {label}
              </Text>
              <Text variant="heading">Hole {number}</Text>
              <Text variant="small" tone="second" figures>
                {formatToPar(toPar, 2)} on average
              </Text>
            </Stack>
          </Panel>
        ))}
      </Tiles>
    </Section>
  );
}

/** What has been scored on a course: by the golfer, by their friends and by everyone. */
export default function PlayedHere({ courseId, activity: { mine, friends, holes } }) {
  const navigation = useNavigation();
  return (
    <>
      {mine ? (
        <OwnRecord record={mine} />
      ) : (
        <RowGroup>
          <ListRow
            icon="trophy-outline"
            title="Set your first score here"
            subtitle="Then see your best and average on every hole"
            onPress={() => navigation.navigate(ROUTES.NEW_ROUND, { courseId })}
          />
        </RowGroup>
      )}
      {friends.length > 0 && <Friends friends={friends} />}
      {holes.at(-1)?.rank > 1 && <HardestAndEasiest courseId={courseId} holes={holes} />}
    </>
  );
}
