import { View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACE } from '@/constants/layout';

interface Props extends ViewProps {
  gap?: keyof typeof SPACE | 'none';
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

export function Column({ gap = 'sm', grow, align, justify, style, ...rest }: Props) {
  const layout = {
    gap: gap === 'none' ? 0 : SPACE[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layout, grow && { flex: 1 }, style]} {...rest} />;
}

export function Row({ wrap, align = 'center', style, ...rest }: Props & { wrap?: boolean }) {
  return (
    <Column
      align={align}
      style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap', maxWidth: '100%' }, style]}
      {...rest}
    />
  );
}
