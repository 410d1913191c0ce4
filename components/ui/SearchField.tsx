import { useState } from 'react';
import { RADIUS, SPACE } from '@/constants/layout';
import { paletteStyles } from '@/hooks/appearance/usePalette';
import { t } from '@/i18n';
import { BareInput } from './BareInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Stack';

interface Props {
  value: string;
  onChange: (text: string) => void;
  /** Also its placeholder. */
  label?: string;
  autoFocus?: boolean;
}

export function SearchField({ value, onChange, label = t('common.search'), autoFocus }: Props) {
  const styles = useStyles();
  const [isFocused, setFocused] = useState(false);
  return (
    <Row style={[styles.pill, isFocused && styles.focused]}>
      <Icon name="search" size={18} tone="muted" />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        autoFocus={autoFocus}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCapitalize="none"
        enterKeyHint="search"
      />
      {value !== '' && (
        <IconButton
          icon="x"
          look="bare"
          tone="muted"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const useStyles = paletteStyles((palette) => ({
  pill: {
    minHeight: 48,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.border.normal,
    backgroundColor: palette.panel,
  },
  focused: { borderColor: palette.tone.accent },
}));
