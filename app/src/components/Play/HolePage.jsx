import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { View } from 'react-native';
import useHoleEntry from '../../hooks/useHoleEntry';
import useLengthUnit from '../../hooks/useLengthUnit';
import useStatKeepers from '../../hooks/useStatKeepers';
import styles from '../../styles/holeEntry.styles';
import { IconButton, Row } from '../Common';
import CardSwitch from './CardSwitch';
import GuideButton from './GuideButton';
import HoleActions from './HoleActions';
import HoleBanner from './HoleBanner';
import HolePlayers from './HolePlayers';
import HoleReminders from './HoleReminders';
import HoleScroller from './HoleScroller';
import RoundMenu from './RoundMenu';
import RoundPage from './RoundPage';
import StandingBar from './StandingBar';
import UnsentNotice from './UnsentNotice';

/** The frame, which neither a tap nor a new hole draws again. Each part reads what it shows from `useHole`. */
export default memo(function HolePage({ roundId, title }) {
  const navigation = useNavigation();
  const [unit] = useLengthUnit();
  const [isMenuOpen, setMenuOpen] = useState(false);
  const statKeepers = useStatKeepers();
  const entry = useHoleEntry(roundId);

  const saveAndOpen = async (...route) => (await entry.moveTo({})) && navigation.navigate(...route);
  const openCard = () => saveAndOpen('FullCard', { roundId });
  const openStanding = ({ tournamentId }) => (tournamentId ? saveAndOpen('Leaderboard', { tournamentId }) : openCard());

  return (
    <RoundPage
      title={title}
      scroll={false}
      action={
        <>
          <IconButton icon="table-large" label="Full card" onPress={openCard} />
          <IconButton icon="dots-vertical" label="Round menu" onPress={() => setMenuOpen(true)} />
        </>
      }
      footer={
        <Row>
          <HoleActions entry={entry} />
          <GuideButton />
        </Row>
      }
    >
      <View style={styles.banner}>
        <HoleBanner entry={entry} unit={unit} />
        <StandingBar onOpen={openStanding} />
      </View>
      <CardSwitch entry={entry} />
      <HoleScroller entry={entry}>
        <HolePlayers entry={entry} unit={unit} statKeepers={statKeepers} />
        <HoleReminders entry={entry} />
        <UnsentNotice roundId={roundId} style={styles.aside} />
      </HoleScroller>
      {isMenuOpen && <RoundMenu entry={entry} onClose={() => setMenuOpen(false)} />}
    </RoundPage>
  );
});
