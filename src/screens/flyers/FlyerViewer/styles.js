import { createStyles } from '../../../theme';

export const THUMBNAIL_WIDTH = 44;
const THUMBNAIL_HEIGHT = 58;
const MARKER_SIZE = 24;
const OUTLINE_WIDTH = 2;

export const useStyles = createStyles(({ colors, radii, spacing }) => ({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  hotspot: {
    position: 'absolute',
    alignItems: 'flex-end',
    borderRadius: radii.sm,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.transparent,
  },
  pressedHotspot: { borderColor: colors.brand, backgroundColor: colors.brandOverlay },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.brand,
  },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  zoomButton: { borderRadius: radii.md, backgroundColor: colors.primaryContainer },
  strip: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  thumbnails: { flexGrow: 1, justifyContent: 'center' },
  thumbnail: {
    width: THUMBNAIL_WIDTH,
    height: THUMBNAIL_HEIGHT,
    padding: OUTLINE_WIDTH,
    borderRadius: radii.sm,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.transparent,
  },
  selectedThumbnail: { borderColor: colors.primary },
  thumbnailImage: { flex: 1, borderRadius: radii.sm / 2 },
}));
