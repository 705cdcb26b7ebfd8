import { useNavigation } from '@react-navigation/native';
import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { ROUTES } from '../../../constants/routes.constants';
import { guideNumberOf } from '../../../helpers/Scoring/cardText.helper';
import useLengthUnit from '../../../hooks/Courses/useLengthUnit';
import useHole from '../../../hooks/Scoring/useHole';
import { useHoleEntry, useStatKeepers } from '../../../hooks/Scoring/useHoleEntry';
import useSteadyHandler from '../../../hooks/Scoring/useSteadyHandler';
import styles from '../../../styles/Scoring/holeEntry.styles';
import { IconButton, Row } from '../../Common';
import CardNumberChoice from '../CardNumberChoice';
import RoundPage from '../RoundPage';
import UnsentNotice from '../UnsentNotice';
import HoleActions from './HoleActions';
import HoleBanner from './HoleBanner';
import HoleCalls from './HoleCalls';
import { HoleMarking } from './HoleDistances';
import HolePlayers from './HolePlayers';
import HoleQuestions from './HoleQuestions';
import HoleReminders, { ClashReminder } from './HoleReminders';
import HoleSwiper from './HoleSwiper';
import RoundMenu from './RoundMenu';
import StandingBar from './StandingBar';

/** For whoever may score more than one card of a group round. */
function CardNumberSwitch({ entry }) {
  const { cardNumbers, cardNumber, placeOn } = useHole().place;
  if (cardNumbers.length < 2) return null;
  return (
    <View style={styles.cards}>
      <CardNumberChoice cardNumbers={cardNumbers} value={cardNumber} onChange={(to) => entry.moveTo(placeOn(to))} />
    </View>
  );
}

function GuideButton() {
  const navigation = useNavigation();
  const { card, place, lead } = useHole();
  const number = guideNumberOf(card, place.number);
  const open = useSteadyHandler(() =>
    navigation.navigate(ROUTES.HOLE_GUIDE, { courseId: card.courseId, number, teeSetId: lead.tee.id }),
  );
  return card.courseId ? <IconButton filled icon="golf" label="Hole guide and green distances" onPress={open} /> : null;
}

/** Its children scroll, from the top on each hole, and a swipe turns the hole. */
function HoleScroller({ entry, children }) {
  const { number, previous, next } = useHole().place;
  const scroller = useRef();
  useEffect(() => {
    scroller.current.scrollTo({ y: 0, animated: false });
  }, [number]);
  const list = useMemo(() => <ScrollView ref={scroller}>{children}</ScrollView>, [children]);

  return (
    <HoleSwiper hasPrevious={Boolean(previous)} hasNext={Boolean(next)} onTurn={entry.turn}>
      {list}
    </HoleSwiper>
  );
}

/** The frame, which neither a tap nor a new hole draws again. Each part reads what it shows from `useHole`. */
export default memo(function HolePage({ roundId, title }) {
  const navigation = useNavigation();
  const [unit] = useLengthUnit();
  const [isMenuOpen, setMenuOpen] = useState(false);
  const statKeepers = useStatKeepers();
  const entry = useHoleEntry(roundId);

  const saveAndOpen = async (...route) => (await entry.moveTo({})) && navigation.navigate(...route);
  const openCard = () => saveAndOpen(ROUTES.FULL_CARD, { roundId });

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
        <StandingBar onOpen={saveAndOpen} />
      </View>
      <CardNumberSwitch entry={entry} />
      <HoleScroller entry={entry}>
        <HoleQuestions />
        <HolePlayers entry={entry} unit={unit} statKeepers={statKeepers} />
        <HoleCalls entry={entry} />
        <HoleReminders entry={entry} />
        <UnsentNotice roundId={roundId} style={styles.aside} />
        <HoleMarking />
      </HoleScroller>
      <ClashReminder entry={entry} />
      {isMenuOpen && <RoundMenu entry={entry} onClose={() => setMenuOpen(false)} />}
    </RoundPage>
  );
});
