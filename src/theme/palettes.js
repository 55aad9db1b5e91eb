export const accents = {
  blue: '#579DFF',
  purple: '#9F8FEF',
  yellow: '#F5CD47',
  green: '#4BCE97',
  orange: '#FEA362',
  pink: '#F4769D',
  sky: '#64B5F6',
  grey: '#A9B4C2',
};

export const barColors = {
  primary: accents.blue,
  success: accents.green,
  warning: accents.orange,
  error: '#F87168',
  exchange: accents.purple,
  neutral: accents.grey,
};

export const schemeIndependentColors = {
  fill: '#006EC2',
  dangerFill: '#B3261E',
  onFill: '#FFFFFF',
  fillHighlight: 'rgba(255, 255, 255, 0.07)',
  onAccent: '#0D1B2A',
  camera: '#141B24',
  onCamera: '#FFFFFF',
  cameraScrim: 'rgba(4, 11, 17, 0.62)',
  paper: '#FFFFFF',
  ink: '#12304F',
};

export const lightPalette = {
  colors: {
    background: '#F1F2F3',
    surface: '#FFFFFF',
    outline: '#E3E3ED',
    track: '#DCDDE5',
    onSurface: '#2E2929',
    onSurfaceVariant: '#5E5E5E',
    inverseSurface: '#0D1B2A',
    inverseOnSurface: '#EBEBF0',
    backdrop: 'rgba(4, 11, 17, 0.55)',
  },
  tones: {
    primary: {foreground: '#006EC2', background: '#E6F1FA'},
    success: {foreground: '#0B6B3F', background: '#DDF5E8'},
    warning: {foreground: '#8A4B00', background: '#FFEFD6'},
    error: {foreground: '#B3261E', background: '#FDE6E4'},
    exchange: {foreground: '#5B46C4', background: '#ECE8FC'},
    neutral: {foreground: '#5E5E5E', background: '#E9EAEE'},
  },
};

export const darkPalette = {
  colors: {
    background: '#040B11',
    surface: '#0D1B2A',
    outline: '#22303F',
    track: '#2A3A4C',
    onSurface: '#EBEBF0',
    onSurfaceVariant: '#A4A4AD',
    inverseSurface: '#EBEBF0',
    inverseOnSurface: '#0D1B2A',
    backdrop: 'rgba(0, 0, 0, 0.7)',
  },
  tones: {
    primary: {foreground: '#6CB8F5', background: '#0E2A44'},
    success: {foreground: '#6FE0AB', background: '#0F2E24'},
    warning: {foreground: '#FFC078', background: '#33240F'},
    error: {foreground: '#FF9C94', background: '#3A1816'},
    exchange: {foreground: '#BFB3FA', background: '#231E45'},
    neutral: {foreground: '#A4A4AD', background: '#1B2938'},
  },
};
