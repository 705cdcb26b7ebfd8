import { formatHandicap } from '@golf-community/rules/common/format';
import { useNavigation } from '@react-navigation/native';
import styles from '../../../styles/Common/page.styles';
import Row from '../Row';
import Tappable from '../Tappable';
import Text from '../Text';

export default function IndexPill({ index }) {
  const navigation = useNavigation();
  const shown = formatHandicap(index);
  return (
    <Tappable
      label={index == null ? 'HCP: no handicap index yet' : `HCP ${shown}: your handicap index`}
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
