import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { View } from 'react-native';
import useLengthUnit from '../../../hooks/Courses/useLengthUnit';
import useHoleEntry from '../../../hooks/Scoring/useHoleEntry';
import useStatKeepers from '../../../hooks/Scoring/useStatKeepers';
import styles from '../../../styles/Scoring/holeEntry.styles';
import { IconButton, Row } from '../../Common';
import RoundPage from '../RoundPage';
import UnsentNotice from '../UnsentNotice';
import CardSwitch from './CardNumberSwitch';
import GuideButton from './GuideButton';
import HoleActions from './HoleActions';
import HoleBanner from './HoleBanner';
import HolePlayers from './HolePlayers';
import HoleReminders from './HoleReminders';
import HoleScroller from './HoleScroller';
import RoundMenu from './RoundMenu';
import StandingBar from './StandingBar';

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
