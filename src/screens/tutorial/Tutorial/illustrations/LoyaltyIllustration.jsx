import { Circle, G, Path, Rect } from 'react-native-svg';
import { Star } from './Star';

const BAR_PATTERN = [4, 3, 2, 3, 7, 3, 2, 5, 4, 2, 2, 4];

export function LoyaltyIllustration({ colors }) {
  return (
    <G>
      <G transform="rotate(-8 140 140)">
        <Rect x={40} y={76} width={204} height={130} rx={16} fill={colors.brand} />
        <Circle cx={68} cy={102} r={13} fill={colors.onBrand} />
        <Circle cx={68} cy={103} r={7} fill={colors.brand} />
        <Rect x={90} y={97} width={64} height={10} rx={5} fill={colors.onBrand} />
        <Rect x={54} y={126} width={176} height={66} rx={8} fill={colors.barcodeBackground} />
        <Path
          d="M68 159h148"
          stroke={colors.barcode}
          strokeWidth={44}
          strokeDasharray={BAR_PATTERN}
        />
      </G>
      <Circle cx={232} cy={66} r={30} fill={colors.priceTag} />
      <Star x={232} y={67} radius={18} fill={colors.onPriceTag} />
      <Circle cx={92} cy={246} r={18} fill={colors.priceTag} />
      <Star x={92} y={247} radius={11} fill={colors.onPriceTag} />
      <Path
        d="M218 198c-34 0-20-36 0 0 20-36 34 0 0 0z"
        fill="none"
        stroke={colors.priceTag}
        strokeWidth={6}
        strokeLinejoin="round"
      />
      <Rect x={184} y={210} width={68} height={54} rx={6} fill={colors.error} />
      <Rect x={178} y={198} width={80} height={20} rx={5} fill={colors.error} />
      <Rect x={211} y={198} width={14} height={66} fill={colors.priceTag} />
    </G>
  );
}
