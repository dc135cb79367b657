import { fileSystem } from '../phone/fileSystem.js';
import { phone } from '../phone/phone.js';

async function open({ path, type }) {
  const bytes = await fileSystem.read(path);
  // In the preview, a PDF made on the phone is the page that it would be printed from.
  const isPage = bytes[0] === '<'.charCodeAt(0);
  window.open(URL.createObjectURL(new Blob([bytes], { type: isPage ? 'text/html' : type })));
}

/** What the app last offered to other apps. */
export default function Shared() {
  const shared = phone(state => state.shared);
  if (!shared) return null;

  return (
    <section className="panel shared" aria-label="Shared from the phone">
      <h2>Shared from the phone</h2>
      <p>{shared.message ?? shared.path.split('/').at(-1)}</p>
      <div className="row">
        {shared.path && (
          <button className="main" onClick={() => open(shared)}>
            Open
          </button>
        )}
        <button onClick={() => phone.setState({ shared: null })}>Dismiss</button>
      </div>
    </section>
  );
}
