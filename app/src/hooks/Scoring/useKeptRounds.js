import { takesPart } from '@golf-community/rules/round/roundRights';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useRef } from 'react';
import useSession from '../Account/useSession';
import useScorekeeper from './useScorekeeper';
import useStoreInView from './useStoreInView';

const newestFirst = (a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt);

/** The golfer's own Cards on this phone, newest first, unsent ones included. */
export default function useKeptRounds() {
  const keeper = useScorekeeper();
  const userId = useSession().user?.id;
  const last = useRef();
  return useStoreInView(keeper.subscribe, () => {
    const cards = keeper.cards().filter((card) => takesPart(card, userId));
    last.current = replaceEqualDeep(last.current, { cards: cards.sort(newestFirst), isLoaded: keeper.isLoaded() });
    return last.current;
  });
}
