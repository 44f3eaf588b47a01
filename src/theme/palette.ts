export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'info' | 'neutral';

export interface Palette {
  background: string;
  glow: string;
  card: string;
  input: string;
  text: string;
  secondaryText: string;
  divider: string;
  primaryButton: string;
  primaryButtonText: string;
  tabBar: string;
  tones: Record<Tone, { foreground: string; tint: string }>;
}

export const LIGHT_PALETTE: Palette = {
  background: '#F4F2F0',
  glow: '#F5D9C2',
  card: '#FFFFFF',
  input: '#EFEBE7',
  text: '#1C1917',
  secondaryText: '#6B635D',
  divider: '#E9E5E1',
  primaryButton: '#38302B',
  primaryButtonText: '#FFFFFF',
  tabBar: '#38302B',
  tones: {
    accent: { foreground: '#B93C0A', tint: '#FFEDE0' },
    success: { foreground: '#0B6B4B', tint: '#E3F5EC' },
    warning: { foreground: '#8A5300', tint: '#FFF3D1' },
    danger: { foreground: '#B4233C', tint: '#FFE9EC' },
    info: { foreground: '#1D5FA8', tint: '#E6F0FC' },
    neutral: { foreground: '#6B635D', tint: '#EFEBE7' },
  },
};

export const DARK_PALETTE: Palette = {
  background: '#141110',
  glow: '#421E0E',
  card: '#201C19',
  input: '#2C2723',
  text: '#FAF8F6',
  secondaryText: '#B0A79F',
  divider: '#332D29',
  primaryButton: '#FF9A5C',
  primaryButtonText: '#1F1208',
  tabBar: '#2C2723',
  tones: {
    accent: { foreground: '#FF9A5C', tint: '#3A2416' },
    success: { foreground: '#5FD6A4', tint: '#15302A' },
    warning: { foreground: '#F7C75A', tint: '#382B10' },
    danger: { foreground: '#FF9AA8', tint: '#3D1B21' },
    info: { foreground: '#8CBDF7', tint: '#182A40' },
    neutral: { foreground: '#B0A79F', tint: '#2C2723' },
  },
};

/** Colors that are the same in both schemes. */
export const FIXED_COLORS = {
  brand: '#C2410C',
  brandGradient: ['#A5330A', '#D14D0B'],
  planGradient: ['#2B2320', '#6B3417'],
  onDark: '#FFFFFF',
  onDarkSecondary: '#D9D2CC',
  onDarkFill: 'rgba(255, 255, 255, 0.16)',
  scrim: 'rgba(20, 17, 16, 0.55)',
  cameraBackground: '#000000',
  signaturePaper: '#FFFFFF',
  signatureInk: '#1C1917',
} as const;
