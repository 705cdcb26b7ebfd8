import { formatToPar } from '@golf-community/rules/common/format';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ROUTES } from '../../../constants/routes.constants';
import { counted, dotted } from '../../../helpers/Common/wording.helper';
import useOpenGolfer from '../../../hooks/Circle/useOpenGolfer';
import { Avatar, ListRow, Panel, RowGroup, Section, Stack, StatTiles, Text, Tiles } from '../../Common';
import ReviewsPreview from '../Reviews/ReviewsPreview';
import CoursePhotos from './CoursePhotos';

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
  const openGolfer = useOpenGolfer();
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
            subtitle={dotted([
              counted(rounds, 'round'),
              average && `average ${average.toFixed(1)}`,
              holes === 9 && '9 holes',
            ])}
            value={best && `Best ${best}`}
            role="link"
            trailing={null}
            onPress={() => openGolfer(golfer.id)}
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

/** A line in place of each section that has nothing in it yet. */
function Invitations({ course, hasNoScore }) {
  const navigation = useNavigation();
  const open = (route) => () => navigation.navigate(route, { courseId: course.id });
  const hasNoReview = course.listed && !course.reviewCount;
  if (!hasNoScore && !hasNoReview) return null;
  return (
    <Section title="Leave your mark">
      <RowGroup>
        {hasNoScore && (
          <ListRow
            icon="trophy-outline"
            title="Set your first score here"
            subtitle="Then try to beat it, hole by hole"
            onPress={open(ROUTES.NEW_ROUND)}
          />
        )}
        {hasNoReview && (
          <ListRow
            icon="star-outline"
            title="Be the first to review it"
            subtitle="Stars, a few words or a photo"
            onPress={open(ROUTES.WRITE_REVIEW)}
          />
        )}
      </RowGroup>
    </Section>
  );
}

const NOT_LOADED = { friends: [], holes: [], photos: [] };

/** What the golfer, their friends and everyone else have done on a course. */
export default function PlayedHere({ course, activity: { mine, friends, holes, photos } = NOT_LOADED }) {
  return (
    <>
      {mine && <OwnRecord record={mine} />}
      {friends.length > 0 && <Friends friends={friends} />}
      {holes.at(-1)?.rank > 1 && <HardestAndEasiest courseId={course.id} holes={holes} />}
      {photos.length > 0 && <CoursePhotos courseId={course.id} photos={photos} />}
      {course.reviewCount > 0 && <ReviewsPreview course={course} />}
      <Invitations course={course} hasNoScore={mine === null} />
    </>
  );
}
