import { courseLinks } from '../../helpers/Courses/courseLinks.helper';
import styles from '../../styles/Courses/coursePage.styles';
import { IconDisc, Panel, Row, Text } from '../Common';

const WAYS = [
  { link: 'call', label: 'Call', icon: 'phone-outline' },
  { link: 'map', label: 'Map', icon: 'map-marker-outline' },
  { link: 'website', label: 'Website', icon: 'web' },
  { link: 'email', label: 'Email', icon: 'email-outline' },
];

export default function ContactButtons({ course }) {
  const links = courseLinks(course);
  const ways = WAYS.filter(({ link }) => links[link]);
  if (ways.length === 0) return null;
  return (
    <Row>
      {ways.map(({ link, label, icon }) => (
        <Panel key={link} label={label} onPress={links[link]} style={styles.contact}>
          <IconDisc name={icon} />
          <Text variant="tag" maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </Panel>
      ))}
    </Row>
  );
}
