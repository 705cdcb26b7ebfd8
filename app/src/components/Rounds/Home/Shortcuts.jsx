import { useNavigation } from '@react-navigation/native';
import styles from '../../../styles/Rounds/scoreHome.styles';
import { Card, IconDisc, Text, Tiles } from '../../Common';

const PLACES = [
  { screen: 'Handicap', icon: 'calculator-variant-outline', tint: 'accent' },
  { screen: 'Progress', icon: 'chart-line', tint: 'good' },
  { screen: 'Tournaments', icon: 'trophy-outline', tint: 'warning' },
  { screen: 'Friends', icon: 'account-multiple-outline', tint: 'bad' },
];

export default function Shortcuts() {
  const navigation = useNavigation();
  return (
    <Tiles gap="md">
      {PLACES.map(({ screen, icon, tint }) => (
        <Card key={screen} label={screen} onPress={() => navigation.navigate(screen)} style={styles.shortcut}>
          <IconDisc name={icon} tint={tint} />
          <Text variant="label" maxFontSizeMultiplier={1.4}>
            {screen}
          </Text>
        </Card>
      ))}
    </Tiles>
  );
}
