import { useState } from 'react';
import { placeOf } from '../../../helpers/Courses/courseText.helper';
import useDebounced from '../../../hooks/Common/useDebounced';
import { useCourseSearch } from '../../../hooks/Courses/useDirectory';
import FoundCourses from '../../Courses/Directory/FoundCourses';
import { Empty, ListRow, SampleBadge, SearchBox, Sheet } from '../index';

/** Searches the directory and gives `onPick` the course. `header` stands above the list until something is typed. */
export default function CoursePickerSheet({ title = 'Choose a course', header, footer, onPick, onClose }) {
  const [text, setText] = useState('');
  const filters = { q: useDebounced(text.trim()) || undefined };
  const courses = useCourseSearch(filters);

  function pick(course) {
    onClose();
    onPick(course);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      scroll={false}
      footer={footer}
      pinned={<SearchBox label="Course name or place" value={text} onChange={setText} />}
    >
      <FoundCourses
        flush
        query={courses}
        filters={filters}
        header={text ? null : header}
        renderItem={(course) => (
          <ListRow
            icon="golf"
            title={course.name}
            subtitle={placeOf(course)}
            trailing={course.sample ? <SampleBadge /> : null}
            onPress={() => pick(course)}
          />
        )}
        whenEmpty={<Empty icon="magnify" title="No courses found" message="Try the town, or fewer words." />}
      />
    </Sheet>
  );
}
