import { Circle, G, Path, Rect } from 'react-native-svg';

export function FlyerIllustration({ colors }) {
  const tiles = [
    { x: 84, y: 98, fill: colors.error },
    { x: 150, y: 98, fill: colors.star },
    { x: 84, y: 174, fill: colors.primary },
    { x: 150, y: 174, fill: colors.success },
  ];
  return (
    <G>
      <Rect
        x={56}
        y={56}
        width={140}
        height={196}
        rx={12}
        fill={colors.success}
        transform="rotate(-10 126 154)"
      />
      <Rect x={72} y={42} width={150} height={214} rx={12} fill={colors.surface} />
      <Path d="M72 88V54a12 12 0 0 1 12-12h126a12 12 0 0 1 12 12v34z" fill={colors.brand} />
      <Rect x={86} y={55} width={76} height={10} rx={5} fill={colors.onBrand} />
      <Rect x={86} y={71} width={46} height={6} rx={3} fill={colors.priceTag} />
      {tiles.map(({ x, y, fill }) => (
        <G key={fill} transform={`translate(${x} ${y})`}>
          <Rect width={60} height={70} rx={8} fill={colors.primaryContainer} />
          <Circle cx={30} cy={32} r={15} fill={fill} />
          <Path d="M30 18c0-8 5-11 12-11 0 7-4 11-12 11z" fill={colors.success} />
          <Rect x={14} y={52} width={32} height={11} rx={4} fill={colors.priceTag} />
        </G>
      ))}
      <Circle cx={230} cy={72} r={36} fill={colors.priceTag} />
      <G fill="none" stroke={colors.onPriceTag} strokeWidth={5} strokeLinecap="round">
        <Circle cx={218} cy={61} r={6} />
        <Circle cx={242} cy={83} r={6} />
        <Path d="M242 55l-24 34" />
      </G>
      <Circle cx={224} cy={234} r={24} fill={colors.brand} />
      <Path
        d="M224 223v22M213 234h22"
        stroke={colors.onBrand}
        strokeWidth={5}
        strokeLinecap="round"
      />
    </G>
  );
}
