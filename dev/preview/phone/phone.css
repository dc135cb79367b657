@import '../fonts.css';

html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#app {
  display: flex;
  background: #f4f7f8;
}
* {
  scrollbar-width: none;
  text-rendering: geometricPrecision;
}
input,
textarea {
  outline: none;
}
.status-bar {
  position: fixed;
  inset: 0 0 auto;
  z-index: 10000;
  display: flex;
  justify-content: space-between;
  align-items: center;
  height: 28px;
  padding: 0 20px;
  font: 12px Inter-SemiBold;
  pointer-events: none;
}
.status-bar svg {
  width: 15px;
  margin-left: 4px;
  vertical-align: middle;
  fill: currentColor;
}
.launcher {
  position: fixed;
  inset: 0;
  z-index: 9999;
  display: grid;
  place-content: center;
  gap: 16px;
  padding: 24px;
  background: linear-gradient(#16323d, #0f172a);
  color: white;
  font: 14px Inter;
  text-align: center;
  overflow-wrap: anywhere;
}
.launcher button {
  padding: 14px 20px;
  border: 0;
  border-radius: 14px;
  font: 600 15px Inter;
  cursor: pointer;
}
