export default function CallPanel() {
  return <section className="panel" aria-label="Call" />;
}
