import { MODES } from '../../../constants/rounds.constants';
import styles from '../../../styles/Rounds/newRound.styles';
import { Icon, Panel, Row, Text, Tiles } from '../../Common';

export default function ModeChoice({ value, onChange }) {
  return (
    <Tiles role="radiogroup" aria-label="Mode">
      {Object.entries(MODES).map(([mode, { label, icon, hint }]) => {
        const chosen = mode === value;
        return (
          <Panel
            key={mode}
            role="radio"
            label={label}
            aria-checked={chosen}
            dark={chosen}
            onPress={() => onChange(mode)}
            style={styles.mode}
          >
            <Row gap="xs">
              <Icon name={icon} size={20} tone={chosen ? 'sky' : 'third'} />
              <Text variant="label" tone={chosen ? 'onDark' : 'ink'} fill maxFontSizeMultiplier={1.4}>
                {label}
              </Text>
            </Row>
            <Text variant="caption" tone={chosen ? 'onDarkSecond' : 'third'}>
              {hint}
            </Text>
          </Panel>
        );
      })}
    </Tiles>
  );
}
