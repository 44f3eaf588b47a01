import {
  createTheme,
  defaultVariantColorsResolver,
  type VariantColorsResolver,
} from '@mantine/core';

import classes from './components.module.css';

export type { Tone } from '../../../src/theme/palette';

/** Maps Mantine's button variants to the design tokens. `color` is a tone. */
const resolveVariantColors: VariantColorsResolver = (input) => {
  const tone = input.color ?? 'accent';
  const border = '1px solid transparent';
  const color = `var(--color-${tone})`;
  const tint = `var(--color-${tone}-tint)`;

  switch (input.variant) {
    case 'filled': {
      const background = tone === 'accent' ? 'var(--color-primary)' : color;
      const hover = `color-mix(in srgb, ${background} 88%, var(--color-card))`;
      return { background, hover, border, color: 'var(--color-on-primary)' };
    }
    case 'light':
      return {
        background: tint,
        hover: `color-mix(in srgb, ${tint} 92%, ${color})`,
        border,
        color,
      };
    case 'subtle':
      return { background: 'transparent', hover: tint, border, color };
    default:
      return defaultVariantColorsResolver(input);
  }
};

export const theme = createTheme({
  fontFamily: "'Inter Variable', sans-serif",
  fontSizes: { xs: '0.75rem', sm: '0.875rem', md: '0.9375rem', lg: '1.0625rem', xl: '1.25rem' },
  headings: {
    fontWeight: '700',
    sizes: {
      h1: { fontSize: '1.625rem', lineHeight: '1.2' },
      h2: { fontSize: '1.0625rem', lineHeight: '1.3' },
      h3: { fontSize: '0.9375rem', lineHeight: '1.3' },
    },
  },
  radius: { xs: '0.375rem', sm: '0.5rem', md: '0.75rem', lg: '1rem', xl: '1.375rem' },
  defaultRadius: 'md',
  shadows: { md: '0 12px 32px rgb(28 25 23 / 16%)' },
  primaryColor: 'accent',
  primaryShade: 7,
  // The ten-step scales that Mantine's own controls read, in the palette's warm hues.
  // prettier-ignore
  colors: {
    accent: ['#FFF5EE', '#FFEDE0', '#FFD6B8', '#FFB787', '#FF9A5C', '#F47B35', '#DD5A14', '#C2410C', '#B93C0A', '#8F2F08'],
    gray: ['#F8F6F4', '#F4F2F0', '#EFEBE7', '#E9E5E1', '#D9D3CD', '#B0A79F', '#6B635D', '#57504B', '#38302B', '#1C1917'],
    dark: ['#FAF8F6', '#D9D3CD', '#B0A79F', '#8C837B', '#403934', '#332D29', '#2C2723', '#201C19', '#141110', '#0D0B0A'],
  },
  variantColorResolver: resolveVariantColors,
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    Button: { defaultProps: { variant: 'filled' }, classNames: { root: classes.button } },
    Input: { classNames: { wrapper: classes.inputWrapper } },
    InputWrapper: { classNames: { label: classes.inputLabel, error: classes.inputError } },
    Menu: { defaultProps: { position: 'bottom-end' }, classNames: { item: classes.menuItem } },
    Popover: { defaultProps: { radius: 'lg', shadow: 'md' } },
    Modal: {
      defaultProps: {
        centered: true,
        radius: 'xl',
        padding: 'lg',
        overlayProps: { backgroundOpacity: 0.45, blur: 3 },
        closeButtonProps: { 'aria-label': 'Close' },
      },
      classNames: { title: classes.modalTitle },
    },
    Notification: { defaultProps: { radius: 'lg', closeButtonProps: { 'aria-label': 'Dismiss' } } },
    SegmentedControl: {
      defaultProps: { withItemsBorders: false },
      classNames: {
        root: classes.segmentedControl,
        indicator: classes.segmentedIndicator,
        label: classes.segmentedLabel,
      },
    },
    Tabs: { classNames: { tab: classes.tab } },
  },
});
