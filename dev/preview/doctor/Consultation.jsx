import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import CallPanel from './CallPanel.jsx';
import ChatPanel from './ChatPanel.jsx';
import ConclusionPanel from './ConclusionPanel.jsx';
import DelayPanel from './DelayPanel.jsx';
import PersonPanel from './PersonPanel.jsx';
import PrescriptionPanel from './PrescriptionPanel.jsx';

export default function Consultation({ appointmentId, api, socket }) {
  const { data: appointment, refetch } = useQuery({
    queryKey: ['appointment', appointmentId],
    queryFn: () => api.get(`/appointments/${appointmentId}`),
  });
  useEffect(() => socket.on('status', () => refetch()), [socket, refetch]);
  useEffect(() => socket.on('ready', () => refetch()), [socket, refetch]);
  if (!appointment) return null;

  const props = { appointment, api, socket };
  return (
    <div className="columns">
      <div className="stack">
        {appointment.mode === 'video' && <CallPanel {...props} />}
        {appointment.status === 'confirmed' && <DelayPanel {...props} />}
        <PersonPanel {...props} onChange={refetch} />
        <ConclusionPanel {...props} onChange={refetch} />
      </div>
      <div className="stack">
        <ChatPanel {...props} />
        <PrescriptionPanel {...props} onChange={refetch} />
      </div>
    </div>
  );
}
