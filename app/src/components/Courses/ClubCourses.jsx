import { nineIdsOf } from '@golf-community/rules/courses/nines';
import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes.constants';
import { dotted } from '../../helpers/Common/wording.helper';
import { ListRow, RowGroup, Section } from '../Common';
import CourseEmblem from './CourseEmblem';

/** The club's other courses. All its nines take one row, since they are paired on the page that it opens. */
function rowsFor({ id, club }) {
  const rows = club.courses
    .filter((course) => course.id !== id && course.nineIds.length === 0)
    .map((course) => ({
      course,
      title: course.name.replace(`${club.name} – `, ''),
      subtitle: dotted([course.holes && `${course.holes} holes`, course.par && `Par ${course.par}`]),
    }));
  const pairing = club.courses.find(({ nineIds }) => nineIds.length === 2);
  if (!pairing || nineIdsOf({ id, club }).length > 0) return rows;
  const title = club.nines.map(({ name }) => name).join(', ');
  return [...rows, { course: pairing, title, subtitle: `Any two of ${club.nines.length} nines` }];
}

export default function ClubCourses({ course }) {
  const navigation = useNavigation();
  const rows = course.club ? rowsFor(course) : [];
  if (rows.length === 0) return null;
  return (
    <Section title="Also at this club">
      <RowGroup>
        {rows.map(({ course: other, ...row }) => (
          <ListRow
            key={other.id}
            {...row}
            leading={<CourseEmblem course={other} />}
            onPress={() => navigation.push(ROUTES.COURSE, { courseId: other.id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
