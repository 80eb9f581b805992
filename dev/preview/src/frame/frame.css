.frame-page {
  display: flex;
  flex: 1;
  flex-direction: column;
  overflow: hidden;
  background: #1d1b1f;
}

.frame-toolbar {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  justify-content: center;
  padding: 14px 12px 6px;
}

.frame-segments {
  display: flex;
  padding: 3px;
  border-radius: 20px;
  background: #2d2a30;
}

.frame-segments button {
  padding: 7px 14px;
  border: 0;
  border-radius: 16px;
  background: none;
  color: #bdb6b0;
  font:
    500 13px system-ui,
    sans-serif;
  cursor: pointer;
}

.frame-segments button[aria-pressed="true"] {
  background: #f6f2ec;
  color: #0c0b0d;
}

.frame-segments button:disabled {
  opacity: 0.4;
  cursor: default;
}

.frame-stage {
  position: relative;
  flex: 1;
}

.frame-screen {
  position: absolute;
  top: 50%;
  left: 50%;
  translate: -50% -50%;
  overflow: hidden;
  background: #0c0b0d;
  box-shadow:
    0 0 0 10px #000,
    0 0 0 12px #47434b,
    0 24px 80px #000a;
}

.frame-screen iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

.frame-island,
.frame-home-indicator {
  position: absolute;
  border-radius: 20px;
  pointer-events: none;
}

.frame-island {
  inset: 11px 0 auto;
  width: 120px;
  height: 34px;
  margin: auto;
  background: #000;
}

.frame-island[data-rotated="true"] {
  inset: 0 auto 0 11px;
  width: 34px;
  height: 120px;
}

.frame-home-indicator {
  inset: auto 0 8px;
  width: 136px;
  height: 5px;
  margin: auto;
  background: #fff;
  mix-blend-mode: difference;
}
