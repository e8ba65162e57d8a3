import { Image } from 'expo-image';
import logoImage from '../../../assets/logo.png';

export function Logo({ size }) {
  return (
    <Image
      source={logoImage}
      accessibilityLabel=""
      style={{ width: size, height: size, borderRadius: size / 4 }}
    />
  );
}
