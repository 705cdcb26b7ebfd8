import { useNavigation } from '@react-navigation/native';
import { landingOf } from '../../../helpers/Account/pass.helper';
import { useRecentPasses } from '../../../hooks/Account/usePasses';
import { ListRow, RowGroup, Section } from '../../Common';

const SHOWN = 3;

/** The way back to what was opened by link, which no history lists. Draws nothing when there is none. */
export default function RecentLinks() {
  const navigation = useNavigation();
  const passes = useRecentPasses().slice(0, SHOWN);
  if (passes.length === 0) return null;
  return (
    <Section title="Opened by link">
      <RowGroup>
        {passes.map((pass) => (
          <ListRow
            key={pass.id}
            icon={pass.roundId ? 'pencil-outline' : 'eye-outline'}
            tint="accent"
            title={pass.title}
            subtitle={pass.roundId ? 'Keep score' : 'Follow it'}
            onPress={() => navigation.navigate(...landingOf(pass))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
