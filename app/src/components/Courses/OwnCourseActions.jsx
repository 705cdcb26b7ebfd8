import { courseDetailsSchema } from '@golf-community/rules/schemas/course';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { showToast } from '../../helpers/Common/toast.helper';
import { confirm } from '../../helpers/Device/confirm.helper';
import { useSchemaForm } from '../../hooks/Common/useSchemaForm';
import { useOwnCourseActions } from '../../hooks/Courses/useOwnCourses';
import { ListRow, Notice, RowGroup } from '../Common';
import { FormSheet } from '../Common/Form';
import OwnCourseFields from './OwnCourseFields';

function NameAndPlaceSheet({ course: { name, town, country }, ...sheet }) {
  const form = useSchemaForm(courseDetailsSchema, { name, town: town ?? '', country });
  return (
    <FormSheet form={form} title="Name and place" saveLabel="Save course" {...sheet}>
      <OwnCourseFields form={form} />
    </FormSheet>
  );
}

export default function OwnCourseActions({ course }) {
  const navigation = useNavigation();
  const [isEditing, setEditing] = useState(false);
  const { hasUnsent, change, remove } = useOwnCourseActions(course.id);
  if (hasUnsent) return <Notice message="You can rename or remove this course once your changes have been sent." />;

  function leave() {
    showToast('Course removed');
    navigation.goBack();
  }

  async function askToRemove() {
    const question = {
      title: `Remove ${course.name}?`,
      message: 'Its tees and your notes go. Rounds played there stay as they are.',
    };
    if (await confirm({ ...question, confirmLabel: 'Remove', destructive: true }))
      remove.mutate(undefined, { onSuccess: leave });
  }

  return (
    <>
      <RowGroup>
        <ListRow icon="pencil-outline" title="Change name or place" onPress={() => setEditing(true)} />
        <ListRow
          icon="delete-outline"
          tint="bad"
          tone="bad"
          title="Remove this course"
          trailing={null}
          onPress={askToRemove}
        />
      </RowGroup>
      {isEditing && <NameAndPlaceSheet course={course} onSave={change.mutateAsync} onClose={() => setEditing(false)} />}
    </>
  );
}
