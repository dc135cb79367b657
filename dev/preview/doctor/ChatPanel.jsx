import { PDF } from '@nogoya/rules';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useIsTyping } from '@hooks/useIsTyping';
import './chat.css';

function Attachment({ document, api }) {
  const link = async () => (await api.post(`/documents/${document.id}/link`)).url;
  const { data: picture } = useQuery({
    queryKey: ['link', document.id],
    queryFn: link,
    enabled: document.mimeType !== PDF,
  });
  return (
    <button onClick={async () => open(await link())}>
      {picture ? <img src={picture} alt={document.title} /> : `${document.title} (PDF)`}
    </button>
  );
}

/** Keeps each frame until it is answered, and sends it again on a new connection. */
function useSender(socket, appointmentId, onProblem) {
  const [unanswered] = useState(() => new Map());
  useEffect(() => {
    const stops = [
      socket.on('ready', () => unanswered.forEach(frame => socket.send(frame))),
      socket.on('ack', ({ clientTempId }) => unanswered.delete(clientTempId)),
      socket.on('error', error => unanswered.delete(error.clientTempId) && onProblem(error)),
    ];
    return () => stops.forEach(stop => stop());
  }, [socket, unanswered, onProblem]);

  return content => {
    const frame = { type: 'message', appointmentId, clientTempId: crypto.randomUUID(), ...content };
    unanswered.set(frame.clientTempId, frame);
    onProblem(null);
    socket.send(frame);
  };
}

export default function ChatPanel({ appointment: { id: appointmentId }, api, socket }) {
  const [body, setBody] = useState('');
  const [problem, setProblem] = useState(null);
  const isTyping = useIsTyping(socket, appointmentId);
  const send = useSender(socket, appointmentId, setProblem);
  const { data, dataUpdatedAt, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ['messages', appointmentId],
    queryFn: ({ pageParam: cursor }) =>
      api.get(`/appointments/${appointmentId}/messages`, { params: { cursor } }),
    initialPageParam: null,
    // With data from the start, a refetch replaces a first load that may be out of date.
    initialData: { pages: [{ items: [] }], pageParams: [null] },
    getNextPageParam: page => page.nextCursor,
  });
  const messages = data.pages.flatMap(page => page.items);

  useEffect(() => {
    const stops = ['ready', 'resync', 'message', 'ack', 'read'].map(type =>
      socket.on(type, () => refetch()),
    );
    return () => stops.forEach(stop => stop());
  }, [socket, refetch]);

  const seq = messages.find(({ senderRole, readAt }) => senderRole === 'patient' && !readAt)?.seq;
  useEffect(() => {
    if (seq) socket.send({ type: 'read', appointmentId, seq });
  }, [socket, appointmentId, seq, dataUpdatedAt]);

  const upload = useMutation({
    mutationFn: file =>
      api.postForm('/documents', {
        appointmentId,
        title: file.name.replace(/\.\w+$/, ''),
        type: file.type === PDF ? 'report' : 'photo',
        file,
      }),
    onSuccess: ({ id }) => send({ attachmentId: id }),
    onError: setProblem,
  });

  function submit(event) {
    event.preventDefault();
    send({ body });
    setBody('');
  }

  function type({ target }) {
    setBody(target.value);
    socket.send({ type: 'typing', appointmentId });
  }

  function choose({ target }) {
    if (target.files[0]) upload.mutate(target.files[0]);
    target.value = '';
  }

  return (
    <section className="panel" aria-label="Chat">
      <h2>Chat {isTyping && <span className="soft">The patient is typing…</span>}</h2>
      <ul className="thread">
        {messages.map(({ id, senderRole, attachment, sentAt, readAt, ...message }) => (
          <li key={id} className={senderRole}>
            {attachment && <Attachment document={attachment} api={api} />}
            {message.body && <p>{message.body}</p>}
            <small>
              {sentAt.slice(11, 16)}
              {senderRole === 'doctor' && (readAt ? ' · Read' : ' · Sent')}
            </small>
          </li>
        ))}
        {hasNextPage && <button onClick={() => fetchNextPage()}>Earlier messages</button>}
      </ul>
      {problem && (
        <p role="alert" className="problem">
          {problem.message}
        </p>
      )}
      <form className="row" onSubmit={submit}>
        <input
          className="grow"
          aria-label="Message"
          placeholder="Write to the patient"
          value={body}
          onChange={type}
        />
        <button className="main" disabled={!body.trim()}>
          Send
        </button>
      </form>
      <label className="row soft">
        Attach a file
        <input className="grow" type="file" disabled={upload.isPending} onChange={choose} />
      </label>
    </section>
  );
}
