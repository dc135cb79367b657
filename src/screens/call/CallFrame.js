export default function CallFrame({ children }) {
  return children;
}
