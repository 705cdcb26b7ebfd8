import { useState } from 'react';
import { countryName } from '../../helpers/countries.helper';
import useCourseChoices from '../../hooks/useCourseChoices';
import { Empty, ListRow, PagedList, SampleBadge, SearchBox, Sheet } from '../Common';

/** Searches the directory and gives `onPick` the course. `header` stands above the list until something is typed. */
export default function CoursePickerSheet({ title = 'Choose a course', header, footer, onPick, onClose }) {
  const [text, setText] = useState('');
  const courses = useCourseChoices(text);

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
      <PagedList
        flush
        query={courses}
        header={text ? null : header}
        renderItem={(course) => (
          <ListRow
            icon="golf"
            title={course.name}
            subtitle={course.address || countryName(course.country)}
            trailing={course.sample ? <SampleBadge /> : null}
            onPress={() => pick(course)}
          />
        )}
        whenEmpty={<Empty icon="magnify" title="No courses found" message="Try the town, or fewer words." />}
      />
    </Sheet>
  );
}
