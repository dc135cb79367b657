import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';

// The dev server is on this machine, so it answers even when the browser has no network.
const always = { networkMode: 'always', retry: false };

export const showPage = page =>
  createRoot(document.getElementById('page')).render(
    <QueryClientProvider
      client={new QueryClient({ defaultOptions: { queries: always, mutations: always } })}
    >
      {page}
    </QueryClientProvider>,
  );
