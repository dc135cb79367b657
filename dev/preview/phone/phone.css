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
/* After a few seconds it shrinks into the status bar, where it can still be tapped. */
@keyframes tuck {
  to {
    transform: translateY(-90px) scale(0.24);
  }
}
.notification {
  transform-origin: top;
  animation: tuck 0.3s 6s forwards;
  position: fixed;
  inset: 92px 8px auto;
  z-index: 10001;
  display: flex;
  border-radius: 20px;
  background: white;
  box-shadow: 0 8px 28px rgb(15 23 42 / 35%);
}
.notification button {
  display: grid;
  align-content: center;
  gap: 2px;
  padding: 12px 16px;
  border: 0;
  background: none;
  color: #1a2b32;
  font: 13px/1.35 Inter;
  text-align: left;
  cursor: pointer;
}
.notification button:first-child {
  flex: 1;
}
.notification small {
  color: #0b7285;
  font-weight: 600;
}
