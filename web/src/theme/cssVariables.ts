import type { CSSVariablesResolver } from '@mantine/core';

import {
  DARK_PALETTE,
  FIXED_COLORS,
  LIGHT_PALETTE,
  type Palette,
} from '../../../src/theme/palette';

function toCssVariables(palette: Palette): Record<string, string> {
  const toneVariables = Object.entries(palette.tones).flatMap(([tone, { foreground, tint }]) => [
    [`--color-${tone}`, foreground],
    [`--color-${tone}-tint`, tint],
  ]);

  return {
    ...Object.fromEntries(toneVariables),
    '--color-background': palette.background,
    '--color-glow': palette.glow,
    '--color-card': palette.card,
    '--color-input': palette.input,
    '--color-text': palette.text,
    '--color-secondary-text': palette.secondaryText,
    '--color-divider': palette.divider,
    '--color-primary': palette.primaryButton,
    '--color-on-primary': palette.primaryButtonText,
    '--mantine-color-body': palette.card,
    '--mantine-color-text': palette.text,
    '--mantine-color-dimmed': palette.secondaryText,
    '--mantine-color-placeholder': palette.secondaryText,
    '--mantine-color-anchor': palette.tones.accent.foreground,
    '--mantine-color-error': palette.tones.danger.foreground,
    '--mantine-color-default-color': palette.text,
    '--mantine-color-default-border': palette.divider,
  };
}

/** Exposes the palette that the phone app uses as CSS variables. */
export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {
    '--color-signature-paper': FIXED_COLORS.signaturePaper,
    '--color-on-dark-fill': FIXED_COLORS.onDarkFill,
    '--gradient-plan': `linear-gradient(135deg, ${FIXED_COLORS.planGradient.join(', ')})`,
  },
  light: toCssVariables(LIGHT_PALETTE),
  dark: toCssVariables(DARK_PALETTE),
});
