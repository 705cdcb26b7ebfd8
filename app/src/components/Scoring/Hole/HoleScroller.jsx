import { useEffect, useMemo, useRef } from 'react';
import { ScrollView } from 'react-native';
import useHole from '../../../hooks/Scoring/useHole';
import HoleSwiper from './HoleSwiper';

/** Its children scroll, from the top on each hole, and a swipe turns the hole. */
export default function HoleScroller({ entry, children }) {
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
