.desk {
  display: grid;
  grid-template-columns: 320px 380px minmax(340px, 900px);
  grid-template-rows: minmax(0, 1fr);
  justify-content: safe center;
  gap: 20px;
  height: 100vh;
  min-height: 640px;
  padding: 16px;
}
.tools {
  overflow-y: auto;
}
.step {
  display: inline-grid;
  place-items: center;
  width: 22px;
  height: 22px;
  margin-right: 8px;
  border-radius: 50%;
  background: var(--deep);
  color: white;
  font-size: 12px;
}
.handset {
  display: grid;
  grid-template-rows: minmax(0, 1fr) auto;
  max-height: 812px;
  padding: 10px 10px 0;
  border-radius: 40px;
  background: #16232a;
}
.handset iframe {
  width: 360px;
  height: 100%;
  border: 0;
  border-radius: 30px;
  background: #f4f7f8;
}
.handset nav {
  display: flex;
  justify-content: space-evenly;
  padding: 4px;
}
.handset nav button {
  background: none;
  color: #cbd5e1;
  font-size: 13px;
}
.doctor {
  width: 100%;
  height: 100%;
  border: 0;
}
.inbox {
  max-height: 190px;
  overflow-y: auto;
}
.inbox li {
  padding: 8px 0;
  border-top: 1px solid var(--line);
}
.switches {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 4px 8px;
  font-size: 13px;
}
.value {
  padding: 2px 8px;
  font-size: 13px;
}
.shared {
  position: fixed;
  right: 24px;
  bottom: 24px;
  max-width: 360px;
  overflow-wrap: anywhere;
  box-shadow: 0 8px 28px rgb(15 23 42 / 35%);
}
