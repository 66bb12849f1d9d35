import { applyOpacity, type Colors, type ColorScheme } from './colors';

/** `public/startup.js` reads this before the first paint. */
const COLOR_SCHEME_KEY = 'nowlane.colorScheme';

const styleElement = document.head.appendChild(document.createElement('style'));

/** Themes what the browser draws: page, scroll bars and focus ring. A null `override` follows it. */
export function applyPlatformTheme(colors: Colors, override: ColorScheme | null): void {
  if (override) localStorage.setItem(COLOR_SCHEME_KEY, override);
  else localStorage.removeItem(COLOR_SCHEME_KEY);
  for (const element of document.querySelectorAll('meta[name="theme-color"]'))
    element.setAttribute('content', colors.background);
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
