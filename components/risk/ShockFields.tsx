import { useState } from 'react';
import { useSymbols } from '@/hooks/live/market';
import { useMostHeld } from '@/hooks/queries/risk';
import { t } from '@/i18n';
import { readPct, withTypedSize, type TypedShock } from '@/lib/forms/shocks';
import { fieldMessage } from '@/lib/labels/failures';
import { matching } from '@/lib/lists/matching';
import { Picker, PickerList } from '../forms/PickerField';
import { Chip, ChipLine } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Segments } from '../ui/Segments';
import { Row } from '../ui/Stack';
import { TextField } from '../ui/TextField';

const MOST_OFFERED = 6;

function SymbolList({ search, onPick }: { search: string; onPick: (symbol: string) => void }) {
  const { data: specs, ...reading } = useSymbols();
  const data =
    specs && matching(specs.map(({ symbol }) => symbol).sort(), search, (name) => [name]);
  return (
    <PickerList
      reading={{ ...reading, data }}
      optionOf={(value) => ({ value, label: value })}
      value={null}
      onPick={onPick}
    />
  );
}

interface Props {
  shocks: TypedShock[];
  onChange: (shocks: TypedShock[]) => void;
}

export function ShockFields({ shocks, onChange }: Props) {
  const [isPicking, setPicking] = useState(false);
  const isNew = (symbol: string) => shocks.every((shock) => shock.symbol !== symbol);
  const offered = useMostHeld().filter(isNew).slice(0, MOST_OFFERED);
  function add(symbol: string) {
    setPicking(false);
    if (isNew(symbol)) onChange([...shocks, { symbol, falls: true, size: '1' }]);
  }

  function fieldOf(shock: TypedShock) {
    const { symbol, falls, size } = shock;
    const replace = (...by: TypedShock[]) =>
      onChange(shocks.flatMap((one) => (one === shock ? by : one)));
    const { error } = readPct(shock);
    return (
      <TextField
        key={symbol}
        label={t('risk.whatIf.move', { symbol })}
        inputMode="decimal"
        selectTextOnFocus
        value={size}
        onChangeText={(typed) => replace(withTypedSize(shock, typed))}
        error={error && fieldMessage(error.issues[0]?.message)}
        trailing={
          <Row gap="none">
            <Segments
              label={t('risk.whatIf.direction', { symbol })}
              options={[
                { value: true, label: t('risk.whatIf.down') },
                { value: false, label: t('risk.whatIf.up') },
              ]}
              value={falls}
              onChange={(value) => replace({ ...shock, falls: value })}
            />
            <IconButton
              look="bare"
              icon="x"
              tone="muted"
              label={t('risk.whatIf.remove', { symbol })}
              onPress={() => replace()}
            />
          </Row>
        }
      />
    );
  }

  return (
    <>
      {shocks.map(fieldOf)}
      <ChipLine>
        <Chip
          role="button"
          icon="search"
          label={t('risk.whatIf.add')}
          onPress={() => setPicking(true)}
        />
        {offered.map((symbol) => (
          <Chip key={symbol} role="button" icon="plus" label={symbol} onPress={() => add(symbol)} />
        ))}
      </ChipLine>
      {isPicking && (
        <Picker label={t('risk.whatIf.add')} close={() => setPicking(false)}>
          {({ search }) => <SymbolList search={search} onPick={add} />}
        </Picker>
      )}
    </>
  );
}
