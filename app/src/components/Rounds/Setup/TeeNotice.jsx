import { hasStrokeIndexes, isRated, teeAsPlayed } from '@golf-community/rules/courses/tees';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ROUTES } from '../../../constants/routes.constants';
import { Button, Notice } from '../../Common';
import RatingSheet from '../../Courses/Scorecard/RatingSheet';
import ScorecardSheet from '../../Courses/Scorecard/ScorecardSheet';
import TeeCheck from '../../Courses/Scorecard/TeeCheck';

function plainScorecardText({ knownHoles = [] }) {
  const known = knownHoles.filter(({ par }) => par).length;
  const gaps = known < knownHoles.length ? ` (${known} of ${knownHoles.length}, with par 4 elsewhere)` : '';
  const card = known ? `the pars that we have${gaps}` : 'a plain card of par 4s';
  return `You can start now on ${card}, and correct the pars from the round’s menu.`;
}

const GAPS = [
  {
    isIn: (tee) => !hasStrokeIndexes(teeAsPlayed(tee)),
    says: 'has no stroke indexes. Stroke play works without them; other games and your handicap need them.',
    label: 'Add stroke indexes',
    Form: ScorecardSheet,
  },
  {
    isIn: (tee) => !isRated(tee),
    says: 'has no rating. You can play now, and add it before you submit for handicap.',
    label: 'Add rating and slope',
    Form: RatingSheet,
  },
];

/** What the course's card lacks, with the way to fill it in, or else what needs checking. */
export default function TeeNotice({ setup: { course, plan, correctTee, tee: chosen } }) {
  const navigation = useNavigation();
  const [editing, setEditing] = useState(null);

  if (!course.hasScorecard && !course.isOnPhone) {
    return <Notice tint="warning" message={`This course’s card is not on your phone. ${plainScorecardText(course)}`} />;
  }
  if (!course.hasScorecard) {
    const addScorecard = () => navigation.navigate(ROUTES.ADD_TEE, { courseId: course.id });
    return (
      <Notice message={`This course has no scorecard yet. ${plainScorecardText(course)}`}>
        <Button compact kind="secondary" label="Add the scorecard" onPress={addScorecard} />
      </Notice>
    );
  }

  const tees = plan.request.players.map((player) => player.tee);
  const gap = GAPS.find(({ isIn }) => tees.some(isIn));
  const tee = gap && tees.find(gap.isIn);
  return (
    <>
      {gap && course.id ? (
        <Notice message={`The ${tee.name} tee ${gap.says}`}>
          <Button compact kind="secondary" label={gap.label} onPress={() => setEditing({ Form: gap.Form, tee })} />
        </Notice>
      ) : (
        <TeeCheck course={course} tee={chosen} onCorrected={correctTee} />
      )}
      {editing && (
        <editing.Form course={course} tee={editing.tee} onSave={correctTee} onClose={() => setEditing(null)} />
      )}
    </>
  );
}
