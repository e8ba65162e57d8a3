import { Circle, G, Path, Rect } from 'react-native-svg';

const ROWS = [
  { y: 100, width: 74, isDone: true },
  { y: 140, width: 56, isDone: true },
  { y: 180, width: 80, isDone: false },
  { y: 220, width: 48, isDone: false },
];

function Avatar({ x, y, fill, figureFill }) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={30} fill={fill} />
      <Circle cy={-8} r={9} fill={figureFill} />
      <Path d="M-16 18a16 14 0 0 1 32 0z" fill={figureFill} />
    </G>
  );
}

export function ListIllustration({ colors }) {
  return (
    <G>
      <Rect x={66} y={48} width={168} height={214} rx={18} fill={colors.brand} />
      <Rect x={76} y={62} width={148} height={190} rx={10} fill={colors.surface} />
      <Rect x={116} y={38} width={68} height={32} rx={10} fill={colors.priceTag} />
      {ROWS.map(({ y, width, isDone }) => (
        <G key={y} transform={`translate(104 ${y})`} strokeWidth={3} strokeLinecap="round">
          <Circle
            r={11}
            fill={isDone ? colors.success : 'none'}
            stroke={isDone ? colors.success : colors.outline}
          />
          {isDone && <Path d="M-5 0l4 4 7-8" fill="none" stroke={colors.surface} />}
          <Rect
            x={22}
            y={-5}
            width={width}
            height={10}
            rx={5}
            fill={colors.heading}
            opacity={isDone ? 0.25 : 1}
          />
        </G>
      ))}
      <Avatar x={52} y={196} fill={colors.priceTag} figureFill={colors.onPriceTag} />
      <Avatar x={246} y={124} fill={colors.error} figureFill={colors.surface} />
    </G>
  );
}
