import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';
import { palette, seriesColours } from '../tokens';

interface Point {
  x: number;
  y: number;
}

interface Props {
  /** A null breaks the line, since a missing value is not a zero. */
  points: readonly (Point | null)[];
  width: number;
  height: number;
  /** Without it, only a point with no neighbours has a dot. */
  dotted?: boolean;
}

const [, INK] = seriesColours;

const spelled = (points: Point[]) =>
  points.map(({ x, y }) => `${x},${y}`).join(' ');

/** A line over a tinted area. */
export function Curve({ points, width, height, dotted }: Props) {
  const runs: Point[][] = [[]];
  for (const point of points) {
    if (point) runs.at(-1)?.push(point);
    else runs.push([]);
  }
  const lines = runs.filter(run => run.length > 1);
  const dots = runs.filter(run => dotted || run.length === 1).flat();
  const floor = (run: Point[]) =>
    run.map(({ x }) => ({ x, y: height })).reverse();

  return (
    <Svg aria-hidden width={width} height={height}>
      {lines.map((run, index) => (
        <Polygon
          key={index}
          points={spelled([...run, ...floor(run)])}
          fill={INK}
          fillOpacity={0.1}
        />
      ))}
      {lines.map((run, index) => (
        <Polyline
          key={index}
          points={spelled(run)}
          fill="none"
          stroke={INK}
          strokeWidth={2}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
      ))}
      {dots.map(({ x, y }) => (
        <Circle
          key={x}
          cx={x}
          cy={y}
          r={3.5}
          fill={INK}
          stroke={palette.card}
        />
      ))}
    </Svg>
  );
}
