import { PDF } from '@nogoya/rules';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { openPdf, PdfPage } from '../pdfPages.jsx';

function Content({ file: { id, title, mimeType }, api }) {
  const [password, setPassword] = useState('');
  const { data, error } = useQuery({
    queryKey: ['file', id, password],
    async queryFn() {
      const { url } = await api.post(`/documents/${id}/link`);
      if (mimeType !== PDF) return url;
      return openPdf(new Uint8Array(await (await fetch(url)).arrayBuffer()), password);
    },
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });

  if (error) {
    return (
      <form action={form => setPassword(form.get('password'))}>
        <p className="problem">{error.message}</p>
        {error.message.startsWith('Password') && (
          <input name="password" type="password" aria-label="Password" />
        )}
      </form>
    );
  }
  if (mimeType !== PDF) return data && <img src={data} alt={title} />;
  return data?.map((page, index) => <PdfPage key={index} page={page} />);
}

const showModal = dialog => dialog?.showModal();

/** The file of one of `messages`, which are an album when there are several. */
export default function FileViewer({ messages, openedId, api, onOpen }) {
  const index = messages.findIndex(({ id }) => id === openedId);
  const { attachment } = messages[index];
  const stepTo = (message, label) =>
    message && <button onClick={() => onOpen(message.id)}>{label}</button>;

  return (
    <dialog className="viewer" ref={showModal} onClose={() => onOpen(null)}>
      <div className="row">
        <h2 className="grow">{attachment.title}</h2>
        {stepTo(messages[index - 1], 'Previous')}
        {stepTo(messages[index + 1], 'Next')}
        <button onClick={() => onOpen(null)}>Close</button>
      </div>
      <Content key={attachment.id} file={attachment} api={api} />
    </dialog>
  );
}
