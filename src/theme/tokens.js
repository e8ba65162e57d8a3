/** Colours that are the same in both themes. */
const FIXED_COLORS = {
  brand: '#4B50D6',
  onBrand: '#FFFFFF',
  brandOverlay: 'rgba(255, 255, 255, 0.16)',
  brandOutline: 'rgba(255, 255, 255, 0.4)',
  priceTag: '#FFD84D',
  onPriceTag: '#27306B',
  barcode: '#000000',
  barcodeBackground: '#FFFFFF',
  scrim: 'rgba(10, 13, 32, 0.6)',
  transparent: 'transparent',
};

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  primary: '#4B50D6',
  onPrimary: '#FFFFFF',
  primaryContainer: '#EDEFFF',
  heading: '#27306B',
  onSurface: '#2C365F',
  onSurfaceVariant: '#5A6387',
  background: '#F4F6FD',
  surface: '#FFFFFF',
  outlineVariant: '#E2E7F6',
  outline: '#848DB5',
  success: '#0F7443',
  successContainer: '#E5F6EC',
  warning: '#8F5300',
  warningContainer: '#FFF3DD',
  error: '#BE2A38',
  errorContainer: '#FDEBEC',
  star: '#C27C00',
};

export const DARK_COLORS = {
  ...FIXED_COLORS,
  primary: '#9AA3FF',
  onPrimary: '#10142B',
  primaryContainer: '#272D55',
  heading: '#E8EAFF',
  onSurface: '#D6DAF0',
  onSurfaceVariant: '#A4ABC9',
  background: '#0F1325',
  surface: '#191E35',
  outlineVariant: '#2B3355',
  outline: '#6A74A3',
  success: '#4FD897',
  successContainer: '#13301F',
  warning: '#F5B445',
  warningContainer: '#382A0F',
  error: '#FF8589',
  errorContainer: '#3A171A',
  star: '#F5B445',
};

export const SHARED_TOKENS = {
  brandGradient: ['#3F3AAE', '#4B50D6', '#1273A6'],
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 },
  radii: { sm: 8, md: 12, lg: 16, pill: 999 },
  fontSizes: { xs: 12, sm: 13, md: 15, lg: 17, xl: 19, xxl: 24, display: 32 },
  sizes: { control: 48, touchTarget: 44, maxContentWidth: 640 },
  cardShadow: '0 2px 8px rgba(42, 58, 140, 0.08)',
};
