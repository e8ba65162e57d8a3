import { Path } from 'react-native-svg';

const UNIT_STAR = 'M0-1 .29-.4 .95-.31 .48 .15 .59 .81 0 .5-.59 .81-.48 .15-.95-.31-.29-.4z';

export function Star({ x, y, radius, fill }) {
  return <Path d={UNIT_STAR} fill={fill} transform={`translate(${x} ${y}) scale(${radius})`} />;
}
