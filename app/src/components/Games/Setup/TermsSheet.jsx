import { GAMES } from '@golf-community/rules/games/games';
import { stakeOf } from '@golf-community/rules/games/options';
import { isPlayedNet } from '@golf-community/rules/games/setup';
import { withIds } from '@golf-community/rules/games/sides';
import { indexPlayedOff } from '@golf-community/rules/handicap/handicap';
import { useMemo } from 'react';
import { namesText } from '../../../helpers/Common/wording.helper';
import { currencyOptions } from '../../../helpers/Games/currencies.helper';
import { nameIn } from '../../../helpers/Scoring/cardText.helper';
import useSession from '../../../hooks/Account/useSession';
import { confirmDiscard } from '../../../hooks/Common/useDiscardWarning';
import useTermsForm from '../../../hooks/Games/useTermsForm';
import layout from '../../../styles/Common/layout.styles';
import styles from '../../../styles/Games/terms.styles';
import { Button, Row, Sheet, Stack, Text } from '../../Common';
import { PickerField, TextField } from '../../Common/Form';
import GameOptions from './GameOptions';
import GamePlayers from './GamePlayers';

function Stake({ form: { terms, currency, setCurrency, amountField } }) {
  const { country } = useSession().user;
  const currencies = useMemo(() => currencyOptions(country), [country]);
  const { label, rule } = stakeOf(terms);
  return (
    <Stack gap="xs">
      <Row style={styles.stake}>
        <TextField label={label} placeholder="None" style={layout.fill} {...amountField('stake')} />
        <PickerField
          label="Paid in"
          options={currencies}
          value={currency}
          disabled={!setCurrency}
          onChange={setCurrency}
          style={styles.currency}
        />
      </Row>
      <Text variant="small" tone="third">
        {setCurrency ? rule : `${rule} All of a round’s stakes are paid in the same thing.`}
      </Text>
    </Stack>
  );
}

function WithoutHandicap({ terms, round }) {
  const lacking = withIds(terms.sides.flat(), round.players).filter((player) => indexPlayedOff(player) == null);
  if (lacking.length === 0 || !isPlayedNet(terms)) return null;
  const names = namesText(lacking.map(({ id }) => nameIn(round)(id)));
  return (
    <Text variant="small" tone="warning">
      This game uses handicaps, and there is none for {names}.
    </Text>
  );
}

/** Agrees one game: who plays, the stake and the options. `onSave(terms, currency)` answers false to keep it open. */
export default function TermsSheet({ terms, round, hasFixedPlayers, saveLabel = 'Done', onSave, onDrop, onClose }) {
  const form = useTermsForm(terms, round);
  const { name, rule } = GAMES[terms.game];
  const isMain = terms.id === round.main.id;
  const close = async () => (!form.isDirty || (await confirmDiscard())) && onClose();

  async function save() {
    const currency = form.terms.stake ? form.currency : round.currency;
    if ((await onSave(form.terms, currency)) !== false) onClose();
  }

  return (
    <Sheet
      title={name}
      onClose={close}
      footer={
        <>
          {form.problem && (
            <Text role="alert" variant="small" tone="warning" centred>
              {form.problem}
            </Text>
          )}
          <Button label={saveLabel} disabled={Boolean(form.problem) || form.hasBadAmount} onPress={save} />
        </>
      }
    >
      <Stack gap="lg">
        <Text tone="second">{rule}</Text>
        {!hasFixedPlayers && <GamePlayers form={form} round={round} isMain={isMain} />}
        <WithoutHandicap terms={form.terms} round={round} />
        {form.terms.sides.length > 1 && <Stake form={form} />}
        <GameOptions form={form} holeNumbers={round.holeNumbers} hasAllowance={!isMain} />
        {onDrop && <Button compact kind="danger" label="Drop this game" onPress={onDrop} />}
      </Stack>
    </Sheet>
  );
}
