import { View } from 'react-native';
import styles from '../../styles/Common/states.styles';
import Button from './Button';
import IconDisc from './IconDisc';
import Text from './Text';

/** `action` is a Button's props. */
export default function Empty({ icon = 'golf', tint, title, message, action, children }) {
  return (
    <View style={styles.message}>
      <IconDisc name={icon} tint={tint} size={72} />
      <Text variant="subheading" centred style={styles.messageTitle}>
        {title}
      </Text>
      {message ? (
        <Text tone="third" centred style={styles.messageText}>
          {message}
        </Text>
      ) : null}
      {action ? <Button {...action} style={styles.messageAction} /> : null}
      {children}
    </View>
  );
}
