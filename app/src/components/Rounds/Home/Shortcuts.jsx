import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../../constants/routes.constants';
import styles from '../../../styles/Rounds/scoreHome.styles';
import { IconDisc, Panel, Text, Tiles } from '../../Common';

const PLACES = [
  { label: 'Handicap', screen: ROUTES.HANDICAP, icon: 'calculator-variant-outline', tint: 'accent' },
  { label: 'Progress', screen: ROUTES.PROGRESS, icon: 'chart-line', tint: 'good' },
  { label: 'Tournaments', screen: ROUTES.TOURNAMENTS, icon: 'trophy-outline', tint: 'warning' },
  { label: 'Friends', screen: ROUTES.FRIENDS, icon: 'account-multiple-outline', tint: 'bad' },
];

export default function Shortcuts() {
  const navigation = useNavigation();
  return (
    <Tiles gap="md">
      {PLACES.map(({ label, screen, icon, tint }) => (
        <Panel key={screen} label={label} onPress={() => navigation.navigate(screen)} style={styles.shortcut}>
          <IconDisc name={icon} tint={tint} />
          <Text variant="label" maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        </Panel>
      ))}
    </Tiles>
  );
}
