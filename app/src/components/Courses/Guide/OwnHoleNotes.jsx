import { holeNoteSchema } from '@golf-community/rules/schemas/course';
import { useState } from 'react';
import useRequireSignIn from '../../../hooks/Account/useRequireSignIn';
import { useSchemaForm } from '../../../hooks/Common/useSchemaForm';
import { useOwnScorecards } from '../../../hooks/Courses/useOwnCourses';
import { ListRow, RowGroup, StatTiles } from '../../Common';
import { FormField, FormSheet } from '../../Common/Form';

function NoteSheet({ course, page: { number, note }, onClose }) {
  const form = useSchemaForm(holeNoteSchema, { text: note ?? '' });
  const { noteHole } = useOwnScorecards();
  return (
    <FormSheet
      form={form}
      title={`Hole ${number}`}
      saveLabel="Save note"
      onSave={({ text }) => noteHole(course, number, text)}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="text"
        label="Your note"
        hint="Only you see it."
        placeholder="The club, the line, where not to miss…"
        multiline
        autoFocus
      />
    </FormSheet>
  );
}

/** The golfer's own record on a hole, and their private note. */
export default function OwnHoleNotes({ course, page }) {
  const { record, note } = page;
  const requireSignIn = useRequireSignIn();
  const [writing, setWriting] = useState(false);
  return (
    <>
      {record && (
        <StatTiles
          stats={[
            { label: 'Your average', value: record.average.toFixed(1) },
            { label: 'Your best', value: record.best },
            { label: 'Times played', value: record.played },
          ]}
        />
      )}
      <RowGroup>
        <ListRow
          icon="note-edit-outline"
          title={note ? 'Your note' : 'Add a private note'}
          subtitle={note}
          onPress={() => requireSignIn(() => setWriting(true))}
        />
      </RowGroup>
      {writing && <NoteSheet course={course} page={page} onClose={() => setWriting(false)} />}
    </>
  );
}
