.thread {
  display: flex;
  flex-direction: column-reverse;
  gap: 6px;
  height: 340px;
  padding: 8px;
  overflow-y: auto;
  border-radius: 12px;
  background: #f4f7f8;
}
.thread li {
  flex: none;
  align-self: start;
  overflow: hidden;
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
.thread li.withdrawn {
  border: 1px dashed #7c8b93;
  background: none;
  color: #5c6b73;
}
.thread small button {
  min-height: 24px;
  margin-right: 8px;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-decoration: underline;
}
.thread a {
  color: inherit;
}
.thread .files {
  display: flex;
  flex-wrap: wrap;
  gap: 3px;
}
.thread .photo {
  padding: 0;
  overflow: hidden;
}
.thread .photo img {
  display: block;
  max-width: 100%;
  height: 88px;
}
.thread .pages {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 6px;
}
.thread .pages img {
  height: 56px;
}
blockquote {
  flex: 1;
  margin: 2px 0;
  padding: 4px 8px;
  border-radius: 8px;
  background: #e8f7fa;
  color: #1a2b32;
}
blockquote b {
  display: block;
}
.viewer {
  width: min(720px, 92vw);
  margin: auto;
  padding: 16px;
  border: 0;
  border-radius: 16px;
  background: #f4f7f8;
}
.viewer img,
.viewer canvas {
  max-width: 100%;
  margin-top: 12px;
  background: white;
}
