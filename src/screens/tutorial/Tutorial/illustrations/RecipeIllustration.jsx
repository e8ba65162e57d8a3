import { Circle, G, Path, Rect } from 'react-native-svg';

export function RecipeIllustration({ colors }) {
  return (
    <G>
      <Path
        d="M118 82c-12-14 12-22 0-38M150 72c-12-14 12-22 0-38M182 76c-12-14 12-22 0-38"
        fill="none"
        stroke={colors.primary}
        strokeWidth={6}
        strokeLinecap="round"
        opacity={0.45}
      />
      <Circle cx={104} cy={138} r={27} fill={colors.error} />
      <Path d="M104 116l-15-7 11-1 4-10 4 10 11 1z" fill={colors.success} />
      <G fill={colors.success}>
        <Circle cx={142} cy={122} r={14} />
        <Circle cx={155} cy={108} r={16} />
        <Circle cx={168} cy={123} r={14} />
        <Rect x={148} y={124} width={14} height={34} />
      </G>
      <G transform="rotate(24 200 130)">
        <Path d="M200 104l-12-24 10 5 2-13 4 13 9-5z" fill={colors.success} />
        <Path d="M184 112a16 14 0 0 1 32 0l-8 60h-16z" fill={colors.star} />
      </G>
      <Rect x={40} y={176} width={220} height={14} rx={7} fill={colors.heading} />
      <Path d="M68 160h164v62a32 32 0 0 1-32 32H100a32 32 0 0 1-32-32z" fill={colors.brand} />
      <Rect x={58} y={148} width={184} height={16} rx={8} fill={colors.heading} />
      <Path d="M150 230c-34-22-18-52 0-33 18-19 34 11 0 33z" fill={colors.priceTag} />
    </G>
  );
}
