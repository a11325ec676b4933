import { View, type ViewProps, type ViewStyle } from 'react-native';

interface Props extends ViewProps {
  colors: string[];
  start?: { x: number; y: number };
  end?: { x: number; y: number };
}

/** Stands in for react-native-linear-gradient, which has no web version. */
export function LinearGradient({
  colors,
  start = { x: 0.5, y: 0 },
  end = { x: 0.5, y: 1 },
  style,
  ...rest
}: Props) {
  const angle = Math.atan2(end.x - start.x, start.y - end.y);
  const paint = {
    backgroundImage: `linear-gradient(${angle}rad, ${colors.join(', ')})`,
  } as ViewStyle;
  return <View style={[paint, style]} {...rest} />;
}

export default LinearGradient;
