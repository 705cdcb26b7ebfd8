import { isRated, teeTitle } from '@golf-community/rules/courses/tees';
import { lacksStrokeIndexes, mayRate, teesInUse } from '@golf-community/rules/tournaments/eventTees';
import { useState } from 'react';
import { ratingText } from '../../helpers/Courses/courseText.helper';
import { useTournamentWrite } from '../../hooks/Tournaments/useTournaments';
import { ListRow, RowGroup, Section, Text } from '../Common';
import RatingSheet from '../Courses/Scorecard/RatingSheet';
import ScorecardSheet from '../Courses/Scorecard/ScorecardSheet';

const gapsIn = (event, tee) =>
  [
    mayRate(event, tee) && {
      tee,
      title: isRated(tee) ? `Rated ${ratingText(tee)}` : 'Add the rating',
      Form: RatingSheet,
    },
    lacksStrokeIndexes(tee) && { tee, title: 'Add the stroke indexes', Form: ScorecardSheet },
  ].filter(Boolean);

/** Where the organiser gives what the course's card lacks. Draws nothing when the tees in use are whole. */
export default function TeeGaps({ event }) {
  const [chosen, setChosen] = useState(null);
  const complete = useTournamentWrite('completeTee', event.id);
  const gaps = teesInUse(event).flatMap((tee) => gapsIn(event, tee));
  if (gaps.length === 0) return null;

  return (
    <Section title="Tees">
      <Text variant="small" tone="second">
        A card needs a rating and stroke indexes to count for a handicap.{' '}
        {event.status === 'open' ? 'Playing handicaps follow the rating.' : 'Playing handicaps stay as they are.'}
      </Text>
      <RowGroup>
        {gaps.map((gap) => (
          <ListRow
            key={gap.tee.id + gap.title}
            icon="golf-tee"
            title={gap.title}
            subtitle={teeTitle(gap.tee)}
            onPress={() => setChosen(gap)}
          />
        ))}
      </RowGroup>
      {chosen ? <chosen.Form tee={chosen.tee} onSave={complete.mutateAsync} onClose={() => setChosen(null)} /> : null}
    </Section>
  );
}
