import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { ROUTES } from '../../constants/routes.constants';
import { counted } from '../../helpers/Common/wording.helper';
import { useOutbox } from '../../hooks/Scoring/useOutbox';
import { Button, Notice } from '../Common';

/** Leads to what the server refused, for one round or for all. Draws nothing when it has refused nothing. */
export default function UnsentNotice({ roundId, style }) {
  const navigation = useNavigation();
  const parked = useOutbox().parked.filter((entry) => !roundId || entry.roundId === roundId);
  if (parked.length === 0) return null;
  return (
    <View style={style}>
      <Notice tint="warning" message={`${counted(parked.length, 'change')} on this phone could not be sent.`}>
        <Button
          compact
          kind="secondary"
          label="See what is unsent"
          onPress={() => navigation.navigate(ROUTES.UNSENT)}
        />
      </Notice>
    </View>
  );
}
