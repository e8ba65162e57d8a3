import { LinearGradient } from 'expo-linear-gradient';
import { useTheme } from '../../../theme';

const START = { x: 0, y: 0 };
const END = { x: 1, y: 1 };

export function BrandGradient(props) {
  return <LinearGradient colors={useTheme().brandGradient} start={START} end={END} {...props} />;
}
