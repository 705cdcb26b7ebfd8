import { capitalised } from '../../helpers/Common/wording.helper';
import { courseLinks } from '../../helpers/Courses/courseLinks.helper';
import styles from '../../styles/Courses/coursePage.styles';
import { ListRow, RowGroup, Section, Text } from '../Common';

/** Some sources give the street alone, and others the whole address. */
function fullAddress({ address, town, region, postcode }) {
  if (!address) return null;
  if (address.includes(`${town}, ${region}`)) return address;
  return [address, ...[town, region, postcode].filter((part) => part && !address.includes(part))].join(', ');
}

export default function CourseDetails({ course }) {
  const links = courseLinks(course);
  const site = course.website?.replace(/^https?:\/\/(www\.)?|\/$/gi, '');
  const rows = [
    { subtitle: 'Address', title: fullAddress(course), icon: 'map-marker-outline', onPress: links.map },
    { subtitle: 'Phone', title: course.phone, icon: 'phone-outline', onPress: links.call },
    { subtitle: 'Email', title: course.email, icon: 'email-outline', onPress: links.email },
    { subtitle: 'Website', title: site, icon: 'web', onPress: links.website },
    { subtitle: 'Access', title: course.access && capitalised(course.access), icon: 'gate-open' },
    { subtitle: 'Architect', title: course.architect, icon: 'pencil-ruler' },
    { subtitle: 'Opened', title: course.yearBuilt, icon: 'calendar-outline' },
  ].filter(({ title }) => title);

  return (
    <>
      {rows.length > 0 && (
        <Section title="Details">
          <RowGroup>
            {rows.map((row) => (
              <ListRow key={row.subtitle} tint="neutral" {...row} />
            ))}
          </RowGroup>
        </Section>
      )}
      {course.credits.length > 0 && (
        <Text variant="caption" tone="third" centred style={styles.credit}>
          {course.credits.join('\n')}
        </Text>
      )}
    </>
  );
}
