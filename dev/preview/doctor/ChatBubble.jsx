import { forDisplay, PDF, splitLinks } from '@nogoya/rules';
import { useQuery } from '@tanstack/react-query';

export function Quote({ quoted: { senderRole, body, attachment, withdrawnAt } }) {
  return (
    <blockquote>
      <b>{senderRole === 'doctor' ? 'You' : 'The patient'}</b>
      {withdrawnAt ? 'Message withdrawn' : forDisplay(body ?? attachment?.title ?? '')}
    </blockquote>
  );
}

function Attachment({ file: { id, title, mimeType, pageCount }, api, onClick }) {
  const { data: picture } = useQuery({
    queryKey: ['thumbnail', id],
    queryFn: () =>
      api.get(`/documents/${id}/thumbnail`, { responseType: 'blob' }).then(URL.createObjectURL),
    staleTime: Infinity,
    retry: false,
  });
  return (
    <button className={mimeType === PDF ? 'pages' : 'photo'} aria-label={title} onClick={onClick}>
      {picture && <img src={picture} alt={title} />}
      {mimeType === PDF && `${title} (${pageCount ? `${pageCount} p.` : 'PDF'})`}
    </button>
  );
}

const Words = ({ body }) => (
  <p>
    {splitLinks(body).map(({ shown, number, url, host }, index) =>
      number || url ? (
        <a
          key={index}
          href={url ?? `tel:${number}`}
          target="_blank"
          rel="noreferrer"
          onClick={event => host && !confirm(`Open ${host}?`) && event.preventDefault()}
        >
          {shown}
        </a>
      ) : (
        shown
      ),
    )}
  </p>
);

/** One message, or the photos of an album. */
export default function ChatBubble({ messages, api, dependantId, onReply, onWithdraw, onOpen }) {
  const [{ id, senderRole, body, replyTo, withdrawnAt, withdrawnKind }] = messages;
  const { sentAt, readAt } = messages.at(-1);
  if (withdrawnAt) {
    return (
      <li className={`${senderRole} withdrawn`}>
        A {withdrawnKind} was withdrawn {readAt ? 'after' : 'before'} it was seen
      </li>
    );
  }

  const files = messages.filter(message => message.attachment);
  return (
    <li className={senderRole}>
      {replyTo && <Quote quoted={replyTo} />}
      <div className="files">
        {files.map(one => (
          <Attachment key={one.id} file={one.attachment} api={api} onClick={() => onOpen(one.id)} />
        ))}
      </div>
      {files.some(one => one.attachment.dependantId !== dependantId) && (
        <p className="problem">From the record of another member of the family</p>
      )}
      {body && <Words body={body} />}
      <small>
        <button onClick={() => onReply(id)}>Reply</button>
        {senderRole === 'doctor' && <button onClick={() => onWithdraw(messages)}>Withdraw</button>}
        {sentAt.slice(11, 16)}
        {senderRole === 'doctor' && (readAt ? ' · Read' : ' · Sent')}
      </small>
    </li>
  );
}
