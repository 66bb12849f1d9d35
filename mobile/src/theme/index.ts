export * from './colors';
export * from './haptics';
export * from './motion';
export * from './ThemeProvider';
export * from './tokens';
export * from './typography';
export * from './useAppFonts';
export * from './useLayout';
export { useTheme, type Theme } from './useTheme';
