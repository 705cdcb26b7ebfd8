import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { ROUTES } from '../../../constants/routes.constants';
import styles from '../../../styles/Rounds/scoreHome.styles';
import { Button, Panel, Stack, Text } from '../../Common';

const WORDS = {
  first: ['Start your first round', 'One tap a player a hole, with or without signal. Three rounds earn a handicap.'],
  next: ['Ready for the first tee?', 'Pick the course and the players. The strokes are worked out for you.'],
};

export default function StartPanel({ isFirst }) {
  const navigation = useNavigation();
  const [title, message] = isFirst ? WORDS.first : WORDS.next;
  return (
    <Panel dark style={styles.hero}>
      <View aria-hidden style={styles.scene}>
        <View style={styles.moon} />
        <View style={styles.farHill} />
        <View style={styles.nearHill} />
        <View style={styles.pole}>
          <View style={styles.flag} />
        </View>
        <View style={styles.ball} />
      </View>
      <Stack gap="xs">
        <Text role="heading" aria-level={2} variant="heading" tone="onDark">
          {title}
        </Text>
        <Text variant="small" tone="onDarkSecond">
          {message}
        </Text>
      </Stack>
      <Button kind="sky" label="New round" onPress={() => navigation.navigate(ROUTES.NEW_ROUND)} />
    </Panel>
  );
}
