import { useState } from 'react';
import useOwnCourses from '../../../hooks/Courses/useOwnCourses';
import { ListRow, RowGroup, Sheet } from '../../Common';
import CourseCard from './CoursePanel';

export default function OwnCoursesLink() {
  const courses = useOwnCourses();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  if (courses.length === 0) return null;
  return (
    <>
      <RowGroup>
        <ListRow
          icon="account-edit-outline"
          title="Courses you added"
          value={courses.length}
          onPress={() => setOpen(true)}
        />
      </RowGroup>
      <Sheet open={open} title="Courses you added" onClose={close}>
        {courses.map((course) => (
          <CourseCard key={course.id} course={course} onOpen={close} />
        ))}
      </Sheet>
    </>
  );
}
