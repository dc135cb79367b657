import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import DoctorPage from './DoctorPage.jsx';
import './doctor.css';

createRoot(document.getElementById('page')).render(
  <QueryClientProvider client={new QueryClient()}>
    <DoctorPage />
  </QueryClientProvider>,
);
