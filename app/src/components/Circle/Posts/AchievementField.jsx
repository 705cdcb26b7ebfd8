import { dotted } from '../../../helpers/Courses/courseText.helper';
import useProgress from '../../../hooks/Handicap/useProgress';
import { PickerField } from '../../Common/Form';

/** Drawn only for a golfer who has something to choose. */
export default function AchievementField(field) {
  const earned = useProgress().data?.achievements ?? [];
  if (earned.length === 0) return null;
  const options = earned.map(({ key, title, detail, courseName }) => ({
    value: key,
    label: title,
    hint: dotted([detail, courseName]),
  }));
  return <PickerField {...field} options={[{ value: null, label: 'None' }, ...options]} />;
}
