import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { glyphs, type Glyph } from './glyphs';
import { palette } from './tokens';

export function Icon({
  name,
  size = 20,
  color = palette.accent,
}: {
  name: Glyph;
  size?: number;
  color?: string;
}) {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={glyphs[name]}
      size={size}
      color={color}
    />
  );
}
