import { applyOpacity, type Colors, type ColorScheme } from './colors';

const styleElement = document.head.appendChild(document.createElement('style'));

/** Themes what the browser draws: page, scroll bars and focus ring. A null `override` follows it. */
export function applyPlatformTheme(colors: Colors, override: ColorScheme | null): void {
  styleElement.textContent = `
    :root {
      color-scheme: ${override ?? 'light dark'};
      background: ${colors.background};
      caret-color: ${colors.accent};
      scrollbar-color: ${applyOpacity(colors.textSecondary, 0.4)} transparent;
      -webkit-font-smoothing: antialiased;
    }
    * { scrollbar-width: thin; }
    ::selection { background: ${applyOpacity(colors.accent, 0.3)}; }
    :where(:focus-visible) { outline: 2px solid ${colors.accent}; outline-offset: -2px; }
    :is(input, textarea, [tabindex="-1"]):focus-visible { outline: none; }
  `;
}
