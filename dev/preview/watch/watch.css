.watch-preview {
  display: flex;
  flex: none;
  flex-direction: column;
  align-items: center;
  width: 256px;
}
.watch-preview .control-panel {
  width: 100%;
  min-width: 0;
}
.watch-case {
  position: relative;
  padding: 44px 0;
  margin-bottom: 20px;
  animation-duration: 0.3s;
}
/* The strap. */
.watch-case::before {
  content: '';
  position: absolute;
  inset: 0 44px;
  border-radius: 20px;
  background: #28348a;
}
/* The crown. */
.watch-case::after {
  content: '';
  position: absolute;
  top: 104px;
  right: -8px;
  width: 8px;
  height: 40px;
  border-radius: 0 6px 6px 0;
  background: #343b49;
}
.watch-screen {
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: safe center;
  gap: 6px;
  overflow-y: auto;
  scrollbar-width: none;
  width: 192px;
  height: 228px;
  padding: 10px 12px;
  border: 8px solid #0b0d12;
  border-radius: 56px;
  background: #171a21;
  color: #fff;
  text-align: center;
}
.watch-screen h3 {
  display: flex;
  gap: 8px;
  align-items: center;
  margin: 0;
  font: 17px Poppins-SemiBold;
}
.watch-screen p {
  margin: 0;
  color: #a5b0c0;
  font: 12px/1.4 Poppins-Medium;
}
.watch-screen button {
  flex-shrink: 0;
  width: 100%;
  height: 44px;
  border: 0;
  border-radius: 99px;
  background: #19b5f2;
  color: #171a21;
  font: 14px Poppins-SemiBold;
  cursor: pointer;
}
.watch-screen button:active {
  opacity: 0.7;
}
.watch-screen .watch-start {
  height: 68px;
  font-size: 20px;
}
.watch-screen .watch-secondary {
  background: #2a303c;
  color: #fff;
}
.watch-screen .watch-success {
  color: #2fcb6e;
}
.watch-screen .watch-warning {
  color: #f5a623;
}
.watch-grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 2px 8px;
  width: 100%;
}
.watch-metric {
  font: 21px/1.3 Poppins-SemiBold;
  white-space: nowrap;
}
.watch-metric small {
  color: #a5b0c0;
  font: 12px Poppins-Medium;
}
.watch-primary {
  font: 48px/1 Poppins-Bold;
}
@media (prefers-reduced-motion: no-preference) {
  @keyframes watch-pulse-0 {
    50% {
      scale: 1.04;
    }
  }
  @keyframes watch-pulse-1 {
    50% {
      scale: 1.04;
    }
  }
}
