import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import CallPanel from './CallPanel.jsx';
import ChatPanel from './ChatPanel.jsx';

export default function Consultation({ appointmentId, api, socket }) {
  const { data: appointment, refetch } = useQuery({
    queryKey: ['appointment', appointmentId],
    queryFn: () => api.get(`/appointments/${appointmentId}`),
  });
  useEffect(() => socket.on('status', () => refetch()), [socket, refetch]);
  if (!appointment) return null;

  const props = { appointment, api, socket };
  return (
    <div className="columns">
      {appointment.mode === 'video' && <CallPanel {...props} />}
      <ChatPanel {...props} />
    </div>
  );
}
