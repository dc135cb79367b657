/* The look of the pages around the phone. */
@import './fonts.css';

:root {
  --action: #0b7285;
  --deep: #005f73;
  --tint: #e8f7fa;
  --line: #e3eaed;
  --soft: #5c6b73;
  --danger: #c62828;
}
* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: #e6edef;
  color: #1a2b32;
  font:
    14px/1.45 Inter,
    sans-serif;
}
h1,
h2,
h3,
p,
ul,
ol {
  margin: 0;
}
h1 {
  font-size: 18px;
}
h2 {
  font-size: 14px;
}
ul {
  padding: 0;
  list-style: none;
}
button,
input,
select,
textarea {
  font: inherit;
  color: inherit;
}
button {
  padding: 7px 12px;
  border: 0;
  border-radius: 10px;
  background: var(--tint);
  color: var(--action);
  font-weight: 600;
  cursor: pointer;
}
button.main {
  background: var(--action);
  color: white;
}
button.danger {
  background: #fdecec;
  color: var(--danger);
}
button:disabled {
  background: var(--line);
  color: var(--soft);
  cursor: default;
}
input,
select,
textarea {
  min-width: 0;
  padding: 6px 10px;
  border: 1px solid #b6c2c8;
  border-radius: 10px;
  background: white;
  accent-color: var(--action);
}
.panel {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 8px;
  padding: 14px;
  border-radius: 16px;
  background: white;
}
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 12px;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.grow {
  flex: 1;
  min-width: 0;
}
.soft {
  color: var(--soft);
  font-size: 13px;
}
.tag {
  padding: 2px 10px;
  border-radius: 99px;
  background: var(--tint);
  color: var(--deep);
  font-size: 12px;
  font-weight: 600;
}
.problem {
  color: var(--danger);
}
