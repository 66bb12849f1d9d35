import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { SnackbarProvider } from '../src/components/SnackbarProvider';
import { FormatterProvider, type FormatterOptions } from '../src/i18n';
import { ThemeProvider } from '../src/theme';

const FORMATTER_OPTIONS: FormatterOptions = {
  locale: 'en-GB',
  timeZone: 'Europe/London',
  clockFormat: '24h',
  weekStart: 1,
  today: '2027-03-10',
};

/** Renders `element` inside the providers that shared components need. Today is a Wednesday. */
export function renderComponent(element: ReactElement, options?: Partial<FormatterOptions>) {
  function Providers({ children }: { children: ReactNode }) {
    return (
      <ThemeProvider preference="light">
        <FormatterProvider {...FORMATTER_OPTIONS} {...options}>
          <SnackbarProvider>{children}</SnackbarProvider>
        </FormatterProvider>
      </ThemeProvider>
    );
  }

  return render(element, { wrapper: Providers });
}
