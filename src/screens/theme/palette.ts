/** A sign's paint, which is the same by day and by night. */
export const PAINT = {
  white: '#FFFFFF',
  black: '#14171A',
  yellow: '#FFD520',
  red: '#C8102E',
  blue: '#00539F',
  /** Lightens a plate under a finger. */
  ripple: 'rgba(255, 255, 255, 0.24)',
};

export const LIGHT = {
  ground: '#F3F5F7',
  surface: '#FFFFFF',
  text: '#14171A',
  secondary: '#4C555E',
  hairline: '#CBD1D7',
  link: '#00539F',
  onLink: '#FFFFFF',
  danger: '#C8102E',
  success: '#00703C',
  sign: { blue: '#00539F', green: '#00703C', red: '#C8102E', grey: '#454D55', yellow: '#FFD520' },
  hazard: {
    accident: '#C8102E',
    slippery: '#A34A00',
    animal: '#6B5200',
    freezeRisk: '#006C84',
    camera: '#00539F',
  },
};

export type Palette = typeof LIGHT;
export type SignColour = keyof Palette['sign'];

export const DARK: Palette = {
  ground: '#121416',
  surface: '#1E2226',
  text: '#F4F5F6',
  secondary: '#B0B8C0',
  hairline: '#394047',
  link: '#8DB8FF',
  onLink: '#121416',
  danger: '#FF6B6B',
  success: '#5FD39A',
  sign: { blue: '#0B4A8A', green: '#0A6138', red: '#B3122B', grey: '#343B42', yellow: '#F2C81B' },
  hazard: {
    accident: '#FF6B6B',
    slippery: '#FFA23E',
    animal: '#FFD520',
    freezeRisk: '#7FE0F5',
    camera: '#8DB8FF',
  },
};

/** For Driving: on black, so that it does not dazzle. */
export const NIGHT: Palette = { ...DARK, ground: '#000000', surface: '#121416' };
