import { formatHandicap } from '@golf-community/rules/format';
import { useNavigation } from '@react-navigation/native';
import styles from '../../styles/page.styles';
import Row from '../Common/Row';
import Tappable from '../Common/Tappable';
import Text from '../Common/Text';

export default function IndexPill({ index }) {
  const navigation = useNavigation();
  const shown = formatHandicap(index);
  return (
    <Tappable
      label={`Handicap index ${index == null ? 'not yet calculated' : shown}`}
      onPress={() => navigation.navigate('Handicap')}
      style={styles.headerTarget}
    >
      <Row style={styles.indexPill}>
        <Text variant="tag" tone="accent" maxFontSizeMultiplier={1.2}>
          HCP
        </Text>
        <Text variant="label" figures maxFontSizeMultiplier={1.2}>
          {shown}
        </Text>
      </Row>
    </Tappable>
  );
}
