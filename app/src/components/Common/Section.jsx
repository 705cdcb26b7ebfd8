import { View } from 'react-native';
import styles from '../../styles/Common/surfaces.styles';
import Row from './Row';
import Tappable from './Tappable';
import Text from './Text';

/** `action` is `{ label, onPress }`, shown as a link beside the title. */
export default function Section({ title, action, children }) {
  return (
    <View style={styles.section}>
      <Row>
        <Text role="heading" aria-level={2} variant="subheading" fill>
          {title}
        </Text>
        {action ? (
          <Tappable {...action} style={styles.sectionAction}>
            <Text variant="label" tone="accent">
              {action.label}
            </Text>
          </Tappable>
        ) : null}
      </Row>
      {children}
    </View>
  );
}
