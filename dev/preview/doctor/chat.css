.thread {
  display: flex;
  flex-direction: column-reverse;
  gap: 6px;
  height: 260px;
  padding: 8px;
  overflow-y: auto;
  border-radius: 12px;
  background: #f4f7f8;
}
.thread li {
  align-self: start;
  max-width: 85%;
  padding: 6px 10px;
  border-radius: 12px;
  background: white;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.thread li.doctor {
  align-self: end;
  background: var(--action);
  color: white;
}
.thread small {
  display: block;
  text-align: right;
  opacity: 0.85;
}
.thread button:has(img) {
  padding: 0;
  overflow: hidden;
}
.thread img {
  display: block;
  max-width: 100%;
  max-height: 160px;
}
