import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { configure, fireEvent, render, screen } from '@testing-library/react-native';

// The map is hidden from screen readers.
configure({ defaultIncludeHiddenElements: true });

/** Renders `map` at the size that it has on a 360 dp phone, above its legend. */
export function renderMap(map) {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity, retry: false } },
  });
  render(<QueryClientProvider client={queryClient}>{map}</QueryClientProvider>);
  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 328, height: 160 } },
  });
}
