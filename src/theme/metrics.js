export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const radius = {pill: 8, control: 12, card: 16, sheet: 24};

export const contentWidths = {narrow: 440, column: 640, wide: 1200};

// Operators wear gloves, so targets are larger than the platforms' minimum.
export const MIN_TARGET_SIZE = 48;
export const CONTROL_HEIGHT = 54;

export const WIDE_LAYOUT_MIN_WIDTH = 840;
export const TABLET_MIN_SIDE = 600;
export const LARGE_TEXT_MIN_SCALE = 1.4;
