import { followsInAlbum, PDF } from '@nogoya/rules';
import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useIsTyping } from '@hooks/useIsTyping';
import ChatBubble, { Quote } from './ChatBubble.jsx';
import FileViewer from './FileViewer.jsx';
import './chat.css';

/** Newest first, each a list of one message or of an album's. */
function toBubbles(messages) {
  const bubbles = [];
  for (const message of messages.toReversed()) {
    if (followsInAlbum(bubbles[0]?.at(-1), message)) bubbles[0].push(message);
    else bubbles.unshift([message]);
  }
  return bubbles;
}

async function uploadPages(api, files, details) {
  const pages = new Blob(files);
  const address = await api.post('/uploads', pages, {
    headers: {
      'Tus-Resumable': '1.0.0',
      'Upload-Length': pages.size,
      'Upload-Metadata': `filetype ${btoa('image/jpeg')}`,
      'Content-Type': 'application/offset+octet-stream',
    },
    transformResponse: (body, headers) => headers.location ?? JSON.parse(body),
  });
  return api.post(`${address}/document`, { ...details, pageSizes: files.map(file => file.size) });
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

export default function ChatPanel({
  appointment: { id: appointmentId, dependantId },
  api,
  socket,
}) {
  const [body, setBody] = useState('');
  const [problem, setProblem] = useState(null);
  const [replyToId, setReplyToId] = useState(null);
  const [openedId, setOpenedId] = useState(null);
  const [asPages, setAsPages] = useState(false);
  const isTyping = useIsTyping(socket, appointmentId);
  const sendFrame = useSender(socket, appointmentId, setProblem);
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
  const bubbles = toBubbles(messages);
  const quoted = messages.find(({ id }) => id === replyToId);
  const opened = bubbles.find(group => group.some(one => one.id === openedId && one.attachment));

  function send(content) {
    sendFrame(content);
    setReplyToId(null);
  }

  useEffect(() => {
    const stops = ['ready', 'resync', 'message', 'ack', 'read', 'withdrawn'].map(type =>
      socket.on(type, () => refetch()),
    );
    return () => stops.forEach(stop => stop());
  }, [socket, refetch]);

  const seq = messages.find(
    one => one.senderRole === 'patient' && !one.readAt && !one.withdrawnAt,
  )?.seq;
  useEffect(() => {
    if (seq) socket.send({ type: 'read', appointmentId, seq });
  }, [socket, appointmentId, seq, dataUpdatedAt]);

  const upload = useMutation({
    async mutationFn(files) {
      for (const [index, file] of (asPages ? files.slice(0, 1) : files).entries()) {
        const type = asPages || file.type === PDF ? 'report' : 'photo';
        const details = { appointmentId, type, title: file.name.replace(/\.\w+$/, '') };
        const { id } = await (asPages
          ? uploadPages(api, files, details)
          : api.postForm('/documents', { ...details, file }));
        send({ attachmentId: id, replyToId: index === 0 ? replyToId : null });
      }
    },
    onError: setProblem,
  });

  const withdrawing = useMutation({
    mutationFn: group =>
      Promise.all(
        group.map(({ id }) => api.post(`/appointments/${appointmentId}/messages/${id}/withdraw`)),
      ),
    onSettled: (markers, error) => setProblem(error),
  });

  function submit(event) {
    event.preventDefault();
    send({ body, replyToId });
    setBody('');
  }

  function type({ target }) {
    setBody(target.value);
    socket.send({ type: 'typing', appointmentId });
  }

  function choose({ target }) {
    upload.mutate([...target.files]);
    target.value = '';
  }

  return (
    <section className="panel" aria-label="Chat">
      <h2>Chat {isTyping && <span className="soft">The patient is typing…</span>}</h2>
      <ul className="thread">
        {bubbles.map(group => (
          <ChatBubble
            key={group[0].id}
            messages={group}
            {...{ api, dependantId }}
            onReply={setReplyToId}
            onWithdraw={withdrawing.mutate}
            onOpen={setOpenedId}
          />
        ))}
        {hasNextPage && <button onClick={() => fetchNextPage()}>Earlier messages</button>}
      </ul>
      {problem && (
        <p role="alert" className="problem">
          {problem.message}
        </p>
      )}
      {quoted && (
        <div className="row">
          <Quote quoted={quoted} />
          <button onClick={() => setReplyToId(null)}>Stop replying</button>
        </div>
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
        <input
          className="grow"
          type="file"
          multiple
          disabled={upload.isPending}
          onChange={choose}
        />
      </label>
      <label className="row soft">
        <input type="checkbox" checked={asPages} onChange={() => setAsPages(!asPages)} />
        Photos are the pages of one document
      </label>
      {opened && (
        <FileViewer messages={opened} openedId={openedId} api={api} onOpen={setOpenedId} />
      )}
    </section>
  );
}
