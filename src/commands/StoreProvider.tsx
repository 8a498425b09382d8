import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';

import type { Store } from './store';

const StoreContext = createContext<Store | null>(null);

export function StoreProvider({ store, children }: { store: Store; children: ReactNode }): ReactElement {
  return (
    <StoreContext value={store}>
      <QueryClientProvider client={store.queryClient}>{children}</QueryClientProvider>
    </StoreContext>
  );
}

export function useStore(): Store {
  const store = useContext(StoreContext);
  if (store === null) {
    throw new Error('useStore must be called inside StoreProvider');
  }
  return store;
}
