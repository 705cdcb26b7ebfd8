import { GAMES, PLAYS } from '../../rules/src/games/games.js';

const NAME = `/^(${Object.keys({ ...GAMES, ...PLAYS }).join('|')})$/`;

// "stroke" and "match" are everyday words too, so only the places where a name chooses something are refused.
const USES = [
  `:matches(BinaryExpression, SwitchCase) > Literal[value=${NAME}]`,
  `Property[key.name=/^(game|format|play)$/] > Literal[value=${NAME}]`,
  `ArrayExpression > Literal[value=${NAME}] ~ Literal[value=${NAME}]`,
  `Property[key.name=${NAME}] ~ Property[key.name=${NAME}]`,
  `MemberExpression[object.name=/^(GAMES|PLAYS|card)$/][computed=false][property.name=${NAME}]`,
  'ImportDeclaration[source.value=/games.(game|play)\\W/]',
];

const message = "Only rules/src/games/ knows a format by name. Read what you need from its registry's entry.";

/** The ESLint rule that keeps a new game to one file and one line. */
export default {
  create: (context) => Object.fromEntries(USES.map((use) => [use, (node) => context.report({ node, message })])),
};
