import { optionsOf } from '@golf-community/rules/games/options';
import { gameProblem } from '@golf-community/rules/games/setup';
import { useState } from 'react';
import { currencyOf } from '../../helpers/Games/currencies.helper';
import { amountAsTyped, readAmount } from '../../helpers/Games/stakes.helper';
import useSession from '../Account/useSession';

/**
 * One game's terms as they are edited. Amounts are kept as typed, so that 5 stays 5 when the currency changes.
 * A round has one currency, which is therefore fixed once another of its games has a stake, or a payment is marked.
 */
export default function useTermsForm(opening, round) {
  const { country } = useSession().user;
  const isCurrencyFixed =
    round.hasPayments || [round.main, ...round.sideGames].some((other) => other.id !== opening.id && other.stake);
  const openingCurrency = isCurrencyFixed || opening.stake ? round.currency : currencyOf(country);
  const [currency, setCurrency] = useState(openingCurrency);
  const [chosen, setChosen] = useState(opening);
  const [typed, setTyped] = useState({});

  const textOf = (name) =>
    typed[name] ?? amountAsTyped(name === 'stake' ? opening.stake : opening.options?.[name], round.currency);
  const read = (name) => readAmount(textOf(name), currency);

  const staked = { ...chosen, stake: read('stake').amount ?? null };
  const options = optionsOf(staked);
  const valueOf = ({ kind, name, value }) => (kind === 'stake' ? (read(name).amount ?? null) : value);
  const unusual = options.filter((option) => valueOf(option) !== option.usual);
  const terms = { ...staked, options: Object.fromEntries(unusual.map((option) => [option.name, valueOf(option)])) };
  const amountNames = ['stake', ...options.filter(({ kind }) => kind === 'stake').map(({ name }) => name)];

  return {
    terms,
    options,
    currency,
    setCurrency: isCurrencyFixed ? null : setCurrency,
    isDirty: chosen !== opening || currency !== openingCurrency || Object.keys(typed).length > 0,
    problem: gameProblem(terms),
    hasBadAmount: amountNames.some((name) => read(name).error),
    change: (changes) => setChosen({ ...chosen, ...changes }),
    setOption: (name, value) => setChosen({ ...chosen, options: { ...chosen.options, [name]: value } }),
    amountField: (name) => ({
      value: textOf(name),
      error: read(name).error,
      onChange: (text) => setTyped({ ...typed, [name]: text }),
      inputMode: 'decimal',
      maxLength: 10,
    }),
  };
}
