import { awaitsCheck, mayConfirm } from '@golf-community/rules/courses/ownTees';
import { isRated } from '@golf-community/rules/courses/tees';
import { useState } from 'react';
import { showToast } from '../../../helpers/Common/toast.helper';
import { savedText, teeSourceText } from '../../../helpers/Courses/teeSource.helper';
import { confirm } from '../../../helpers/Device/confirm.helper';
import useRequireSignIn from '../../../hooks/Account/useRequireSignIn';
import { useOwnScorecards, useTeeChecks } from '../../../hooks/Courses/useOwnCourses';
import { Button, ListRow, Notice, RowGroup, Text } from '../../Common';
import ReportRow from '../ReportRow';
import RatingSheet from './RatingSheet';
import ScorecardSheet from './ScorecardSheet';
import TeeCheck from './TeeCheck';

/** Stands around a tee's scorecard, with where it came from and the ways to rate, check, correct and remove it. */
export default function TeeActions({ course, tee, onSaved, children }) {
  const requireSignIn = useRequireSignIn();
  const [editing, setEditing] = useState(null);
  const { saveTee, removeTee } = useOwnScorecards();
  const checks = useTeeChecks(course, tee);
  const edit = (part) => () => requireSignIn(() => setEditing(part));

  async function save(changed) {
    onSaved((await saveTee(course, changed)).id);
    showToast(savedText(changed));
  }

  async function askToRemove() {
    const question = { title: `Remove your ${tee.name} tee?`, message: 'Rounds played from it stay as they are.' };
    if (await confirm({ ...question, confirmLabel: 'Remove', destructive: true }))
      removeTee(course, tee).catch(({ message }) => showToast(message));
  }

  const sheet = { course, tee, onSave: save, onClose: () => setEditing(null) };
  return (
    <>
      {!isRated(tee) && (
        <Notice message="This tee has no rating yet. Add it from the paper card, and rounds here can count for your handicap.">
          <Button compact label="Add rating and slope" onPress={edit('rating')} />
        </Notice>
      )}
      <TeeCheck course={course} tee={tee} onCorrected={save} />
      {!awaitsCheck(tee) && (
        <Text variant="small" tone="third">
          {teeSourceText(tee)}
        </Text>
      )}
      {children}
      <RowGroup>
        {mayConfirm(tee) && !awaitsCheck(tee) && (
          <ListRow icon="check" title="It matches my card" trailing={null} onPress={checks.confirm} />
        )}
        <ListRow icon="pencil-outline" title="Correct this card" onPress={edit('scorecard')} />
        {tee.own && (
          <ListRow
            icon="delete-outline"
            tint="bad"
            tone="bad"
            title="Remove this tee"
            trailing={null}
            onPress={askToRemove}
          />
        )}
        {course.listed && !tee.own && !tee.fromNines && <ReportRow kind="tee" id={tee.id} />}
      </RowGroup>
      {editing === 'rating' && <RatingSheet {...sheet} />}
      {editing === 'scorecard' && <ScorecardSheet {...sheet} />}
    </>
  );
}
