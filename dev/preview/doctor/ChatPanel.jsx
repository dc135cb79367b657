export default function ChatPanel() {
  return <section className="panel" aria-label="Chat" />;
}
