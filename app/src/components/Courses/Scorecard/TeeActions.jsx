import { isRated } from '@golf-community/rules/courses/tees';
import { useState } from 'react';
import { showToast } from '../../../helpers/Common/toast.helper';
import { confirm } from '../../../helpers/Device/confirm.helper';
import useRequireSignIn from '../../../hooks/Account/useRequireSignIn';
import { useOwnScorecards } from '../../../hooks/Courses/useOwnCourses';
import { Button, ListRow, Notice, RowGroup } from '../../Common';
import RatingSheet from './RatingSheet';
import ScorecardSheet from './ScorecardSheet';

/** Stands around a tee's scorecard, with the ways to rate, correct and remove it. */
export default function TeeActions({ course, tee, onSaved, children }) {
  const requireSignIn = useRequireSignIn();
  const [editing, setEditing] = useState(null);
  const { saveTee, removeTee } = useOwnScorecards();
  const edit = (part) => () => requireSignIn(() => setEditing(part));

  async function save(changed) {
    onSaved((await saveTee(course, changed)).id);
    showToast('Saved as your own tee');
  }

  async function askToRemove() {
    const question = { title: `Remove your ${tee.name} tee?`, message: 'Rounds played from it stay as they are.' };
    if (await confirm({ ...question, confirmLabel: 'Remove', destructive: true }))
      removeTee(course, tee).catch(({ message }) => showToast(message));
  }

  const sheet = { tee, onSave: save, onClose: () => setEditing(null) };
  return (
    <>
      {!isRated(tee) && (
        <Notice message="This tee has no rating yet. Add it from the paper card, and rounds here can count for your handicap.">
          <Button compact label="Add rating and slope" onPress={edit('rating')} />
        </Notice>
      )}
      {children}
      <RowGroup>
        <ListRow
          icon="pencil-outline"
          title="Correct this card"
          subtitle="Only you see your changes."
          onPress={edit('scorecard')}
        />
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
      </RowGroup>
      {editing === 'rating' && <RatingSheet {...sheet} />}
      {editing === 'scorecard' && <ScorecardSheet {...sheet} />}
    </>
  );
}
