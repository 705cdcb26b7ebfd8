import { useState } from 'react';
import { useCourse } from '../../../hooks/Courses/useCourse';
import { Button } from '../index';
import ChoiceField from './ChoiceField';
import CoursePickerSheet from './CoursePickerSheet';

/** Its value is a course's id. An `optional` one can be set back to null. */
export default function CourseField({ value, onChange, optional, picker: Picker = CoursePickerSheet, ...field }) {
  const [picked, setPicked] = useState(null);
  const { data, isLoading } = useCourse(value);
  const fetchedName = data?.name ?? (isLoading ? '…' : 'Name not loaded');
  const name = picked && picked.id === value ? picked.name : fetchedName;

  function pick(course) {
    setPicked(course);
    onChange(course?.id ?? null);
  }

  function clear(close) {
    close();
    pick(null);
  }

  return (
    <ChoiceField shown={value ? name : undefined} placeholder="Choose a course" icon="magnify" {...field}>
      {(close) => (
        <Picker
          title={field.label}
          onPick={pick}
          onClose={close}
          footer={optional && value ? <Button kind="secondary" label="No course" onPress={() => clear(close)} /> : null}
        />
      )}
    </ChoiceField>
  );
}
