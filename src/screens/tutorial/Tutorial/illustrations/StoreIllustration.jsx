import { Circle, G, Path, Rect } from 'react-native-svg';
import { Star } from './Star';

const AWNING_STRIPE_XS = [54, 86, 118, 150, 182, 214];

export function StoreIllustration({ colors }) {
  return (
    <G>
      <Rect x={64} y={150} width={172} height={96} fill={colors.surface} />
      <Rect x={78} y={186} width={86} height={42} rx={6} fill={colors.primaryContainer} />
      <Circle cx={98} cy={217} r={11} fill={colors.error} />
      <Circle cx={121} cy={217} r={11} fill={colors.priceTag} />
      <Circle cx={144} cy={217} r={11} fill={colors.success} />
      <Path d="M178 246v-54a6 6 0 0 1 6-6h32a6 6 0 0 1 6 6v54z" fill={colors.brand} />
      <Circle cx={187} cy={218} r={3} fill={colors.priceTag} />
      {AWNING_STRIPE_XS.map((x, index) => (
        <Path
          key={x}
          d={`M${x} 132h32v26a16 16 0 0 1-32 0z`}
          fill={index % 2 === 0 ? colors.brand : colors.priceTag}
        />
      ))}
      <Rect x={48} y={122} width={204} height={14} rx={7} fill={colors.heading} />
      <Path
        d="M150 114c-22-24-34-40-34-56a34 34 0 0 1 68 0c0 16-12 32-34 56z"
        fill={colors.error}
      />
      <Circle cx={150} cy={58} r={21} fill={colors.onBrand} />
      <Star x={150} y={59} radius={15} fill={colors.star} />
      <Circle cx={50} cy={230} r={18} fill={colors.success} />
      <Circle cx={250} cy={234} r={14} fill={colors.success} />
      <Rect x={26} y={243} width={248} height={8} rx={4} fill={colors.heading} />
    </G>
  );
}
