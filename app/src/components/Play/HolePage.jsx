import { lineOf } from '@golf-community/rules/roundRights';
import { useNavigation } from '@react-navigation/native';
import { memo, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { holeOf } from '../../helpers/cardText.helper';
import useHoleEntry from '../../hooks/useHoleEntry';
import useHolePlace from '../../hooks/useHolePlace';
import useLengthUnit from '../../hooks/useLengthUnit';
import useSession from '../../hooks/useSession';
import styles from '../../styles/holeEntry.styles';
import { IconButton } from '../Common';
import CardChoice from './CardChoice';
import HoleActions from './HoleActions';
import HoleBanner from './HoleBanner';
import HolePlayers from './HolePlayers';
import HoleReminders from './HoleReminders';
import HoleSwiper from './HoleSwiper';
import RoundMenu from './RoundMenu';
import RoundPage from './RoundPage';
import StandingBar from './StandingBar';

/** Drawn again for a new hole or a new Card, and not for a tap. */
export default memo(function HolePage({ card, lastSave }) {
  const navigation = useNavigation();
  const [unit] = useLengthUnit();
  const [isMenuOpen, setMenuOpen] = useState(false);
  const place = useHolePlace(card);
  const entry = useHoleEntry(card.id);
  const { number, players, cardNumber, cardNumbers } = place;

  const scroller = useRef();
  useEffect(() => {
    scroller.current.scrollTo({ y: 0, animated: false });
  }, [number]);

  const lead = lineOf({ players }, useSession().user.id) ?? players[0];
  const teeSetId = lead.tee.id;
  const holeAt = (step) => card.order[card.order.indexOf(number) + step];
  const turn = (step) => entry.moveTo({ number: holeAt(step) });
  const saveAndOpen = async (...route) => (await entry.moveTo({})) && navigation.navigate(...route);
  const openCard = () => saveAndOpen('FullCard', { roundId: card.id });
  const openBoard = () => saveAndOpen('Leaderboard', { tournamentId: card.tournamentId });
  const courseHole = card.layout === 'twice' && number > 9 ? number - 9 : number;
  const openGuide = () => navigation.navigate('HoleGuide', { courseId: card.courseId, number: courseHole, teeSetId });

  return (
    <RoundPage
      title={card.courseName}
      scroll={false}
      action={
        <>
          <IconButton icon="table-large" label="Full card" onPress={openCard} />
          <IconButton icon="dots-vertical" label="Round menu" onPress={() => setMenuOpen(true)} />
        </>
      }
      footer={<HoleActions card={card} place={place} entry={entry} lastSave={lastSave} onOpenGuide={openGuide} />}
    >
      <View style={styles.banner}>
        <HoleBanner
          hole={holeOf(lead, number)}
          unit={unit}
          onPrevious={holeAt(-1) && (() => turn(-1))}
          onNext={holeAt(1) && (() => turn(1))}
        />
        <StandingBar card={card} player={lead} onPress={card.tournamentId ? openBoard : openCard} />
      </View>
      {cardNumbers.length > 1 && (
        <View style={styles.cards}>
          <CardChoice cardNumbers={cardNumbers} value={cardNumber} onChange={(to) => entry.moveTo(place.placeOn(to))} />
        </View>
      )}
      <HoleSwiper hasPrevious={Boolean(holeAt(-1))} hasNext={Boolean(holeAt(1))} onTurn={turn}>
        <ScrollView ref={scroller}>
          <HolePlayers card={card} place={place} entry={entry} teeSetId={teeSetId} unit={unit} />
          <HoleReminders card={card} place={place} entry={entry} />
        </ScrollView>
      </HoleSwiper>
      {isMenuOpen && <RoundMenu {...{ card, place, entry, teeSetId }} onClose={() => setMenuOpen(false)} />}
    </RoundPage>
  );
});
