export type ColorScheme = 'light' | 'dark';

/** The colors that define a theme in one scheme. `createPalette` derives the others. */
export interface BaseColors {
  background: string;
  card: string;
  surface: string;
  text: string;
  muted: string;
  /** Actions and the current tab. */
  primary: string;
  onPrimary: string;
  /** Values, switches and selections. */
  accent: string;
  /** The opaque color of borders and tracks. */
  outline: string;
}

export const THEME_IDS = ['plum', 'amber', 'midnight', 'forest', 'rose', 'graphite'] as const;
export type ThemeId = (typeof THEME_IDS)[number];

// biome-ignore format: one row per theme and scheme
export const THEMES: Record<ThemeId, Record<ColorScheme, BaseColors>> = {
  plum: {
    dark: { background: '#0f0a1c', card: '#19122b', surface: '#231a3a', text: '#efe9fa', muted: '#b3a5cf', primary: '#ff6fae', onPrimary: '#1a0b16', accent: '#5fdcf0', outline: '#8c6ebe' },
    light: { background: '#f5effd', card: '#fefbff', surface: '#ebe1f9', text: '#251840', muted: '#5f4d80', primary: '#c81e6e', onPrimary: '#ffffff', accent: '#03738a', outline: '#6e50a0' },
  },
  amber: {
    dark: { background: '#000000', card: '#0e0904', surface: '#1c1208', text: '#f2c48a', muted: '#b98d57', primary: '#ff9a3c', onPrimary: '#170b00', accent: '#ffbe5c', outline: '#b0722e' },
    light: { background: '#fbf3e6', card: '#fffcf6', surface: '#f4e5cc', text: '#33200a', muted: '#6f5130', primary: '#a34a00', onPrimary: '#ffffff', accent: '#7d5400', outline: '#9a6a2c' },
  },
  midnight: {
    dark: { background: '#060c1c', card: '#0d172e', surface: '#15223f', text: '#e7eefc', muted: '#9fb0d2', primary: '#86b0ff', onPrimary: '#071126', accent: '#f3d68b', outline: '#6486c8' },
    light: { background: '#eef3fd', card: '#fbfdff', surface: '#dde7f9', text: '#12203f', muted: '#475a80', primary: '#2554c0', onPrimary: '#ffffff', accent: '#7a5700', outline: '#4a68a8' },
  },
  forest: {
    dark: { background: '#06120f', card: '#0d1e19', surface: '#152b24', text: '#e5f4ec', muted: '#9bbcad', primary: '#7fdca6', onPrimary: '#05170d', accent: '#e3d88a', outline: '#559a7e' },
    light: { background: '#eef6f0', card: '#fbfefb', surface: '#dcece1', text: '#112a20', muted: '#426052', primary: '#146b41', onPrimary: '#ffffff', accent: '#695c00', outline: '#3f7d61' },
  },
  rose: {
    dark: { background: '#170a0f', card: '#241219', surface: '#331a24', text: '#fbeaee', muted: '#cda5b2', primary: '#ff9684', onPrimary: '#230b08', accent: '#e2b4ff', outline: '#b86a86' },
    light: { background: '#fdf0f0', card: '#fffbfb', surface: '#f8e0e2', text: '#3a1420', muted: '#7a4856', primary: '#b0342a', onPrimary: '#ffffff', accent: '#7a36ab', outline: '#a8546e' },
  },
  graphite: {
    dark: { background: '#0c0d10', card: '#16181d', surface: '#21242b', text: '#eceef2', muted: '#a5aab6', primary: '#dfe3ec', onPrimary: '#101216', accent: '#8fd3c7', outline: '#828a9c' },
    light: { background: '#f2f3f6', card: '#ffffff', surface: '#e4e6ec', text: '#191b21', muted: '#525866', primary: '#2b2f3a', onPrimary: '#ffffff', accent: '#0c675b', outline: '#626a7e' },
  },
};
