:root {
  color-scheme: light dark;
  --page: light-dark(#e9e1d6, #0e0c10);
  --surface: light-dark(#ffffff, #26222b);
  --muted: light-dark(#f3ece3, #342f3a);
  --text: light-dark(#2a2530, #f9f3ec);
  background: var(--page);
  -webkit-font-smoothing: antialiased;
}

/* Inputs behave as on a phone: a multiline one grows with its text, and none has a focus outline. */
body > div :is(input, textarea) {
  outline: none;
}
body > div textarea {
  field-sizing: content;
}
body > div * {
  scrollbar-width: none;
}

/* As on a phone, a covered screen keeps its layout, and so its scroll position. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.sample-camera {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.date-picker {
  padding: 0;
  border: 0;
  background: none;
  color: var(--text);
  font: 16px/24px Inter_600SemiBold;
}

.panel-handle {
  position: fixed;
  top: 45%;
  right: 0;
  width: 8px;
  height: 56px;
  padding: 0;
  border: 0;
  border-radius: 6px 0 0 6px;
  background: #8f857744;
  cursor: pointer;
}
.panel {
  position: fixed;
  z-index: 10000;
  inset: 0 0 0 auto;
  display: none;
  box-sizing: border-box;
  width: 340px;
  padding: 20px;
  overflow-y: auto;
  background: var(--surface);
  box-shadow: 0 12px 40px #00000026;
  color: var(--text);
  font:
    13px/18px Inter_500Medium,
    sans-serif;
}
.panel.open {
  display: block;
}
.panel :is(header, label) {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 34px;
}
.panel :is(h1, h2) {
  font:
    14px/20px Inter_700Bold,
    sans-serif;
}
.panel h1 {
  font-size: 19px;
}
.panel h2 {
  margin: 16px 0 4px;
}
.panel :is(select, button, input, article) {
  padding: 6px 10px;
  border: 0;
  border-radius: 10px;
  background: var(--muted);
  color: inherit;
  font: inherit;
}
.panel p {
  margin: 0;
  opacity: 0.7;
}
.panel article {
  margin-top: 6px;
  overflow-wrap: anywhere;
  white-space: pre-line;
}
.panel article::first-line {
  font-family: Inter_700Bold, sans-serif;
}
.panel article[aria-current='true'] {
  outline: 2px solid #ff8ba4;
}

@media (min-width: 800px) {
  /* The app and each of its sheets. The transform confines their fixed descendants to the phone. */
  body > div,
  body > #root,
  .panel {
    position: fixed;
    top: 50%;
    left: calc(50% - 380px);
    height: min(844px, 100vh - 32px);
    border-radius: 36px;
    transform: translateY(-50%);
  }
  body > div {
    width: 390px;
    overflow: hidden;
  }
  body > div:empty,
  .panel-handle,
  .panel header button {
    display: none;
  }
  .panel {
    left: calc(50% + 40px);
    display: block;
    box-shadow: none;
  }
}
