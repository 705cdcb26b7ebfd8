import { courseDetailsSchema } from '@golf-community/rules/schemas/course';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ROUTES } from '../../constants/routes.constants';
import { showToast } from '../../helpers/Common/toast.helper';
import { confirm } from '../../helpers/Device/confirm.helper';
import { useSchemaForm } from '../../hooks/Common/useSchemaForm';
import { useOwnCourseActions } from '../../hooks/Courses/useOwnCourses';
import { ListRow, Notice, RowGroup } from '../Common';
import { FormSheet } from '../Common/Form';
import OwnCourseFields from './OwnCourseFields';

function NameAndPlaceSheet({ course: { name, town, country, lat, lng, listed }, shares, ...sheet }) {
  const navigation = useNavigation();
  const openDuplicate = (courseId) => navigation.push(ROUTES.COURSE, { courseId });
  const form = useSchemaForm(courseDetailsSchema, {
    name,
    town: town ?? '',
    country,
    lat,
    lng,
    shared: listed || shares,
  });
  return (
    <FormSheet form={form} title="Name and place" saveLabel="Save course" {...sheet}>
      <OwnCourseFields form={form} onDuplicate={listed ? null : openDuplicate} />
    </FormSheet>
  );
}

export default function OwnCourseActions({ course }) {
  const navigation = useNavigation();
  const [editing, setEditing] = useState(null);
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
        {!course.listed && (
          <ListRow
            icon="earth"
            title="Share this course"
            subtitle="Others can then find it and use its card."
            onPress={() => setEditing({ shares: true })}
          />
        )}
        <ListRow icon="pencil-outline" title="Change name or place" onPress={() => setEditing({ shares: false })} />
        <ListRow
          icon="delete-outline"
          tint="bad"
          tone="bad"
          title="Remove this course"
          trailing={null}
          onPress={askToRemove}
        />
      </RowGroup>
      {editing && (
        <NameAndPlaceSheet course={course} {...editing} onSave={change.mutateAsync} onClose={() => setEditing(null)} />
      )}
    </>
  );
}
