export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const SCREEN_MARGIN = 16;
export const RADIUS = { badge: 12, button: 14, card: 20, tile: 24, sheet: 32, pill: 999 };
export const MIN_TARGET_SIZE = 44;
export const TOOLBAR_HEIGHT = 64;
export const SPRING = { damping: 22, stiffness: 240, mass: 0.8 };
export const FLOATING_SHADOW = '0 6px 20px rgba(0, 0, 0, 0.16)';

export const TAB_BAR = { height: 64, padding: 6, minBottomOffset: 12 };

export const SCANNER_COLORS = {
  grass: '#14603C',
  weed: '#8F4A16',
  health: '#4B3B85',
  soil: '#17597F',
};

// The colours of a universal indicator, from acidic to alkaline.
export const PH_BAND_COLORS = ['#E0524D', '#F0A03C', '#34C759', '#4A9EDB', '#7562CC'];
