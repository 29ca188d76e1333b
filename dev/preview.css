html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

/* Phones draw no permanent scrollbar and no focus ring around a text input. */
#root * {
  scrollbar-width: none;
}

:is(input, textarea):not(.preview-dialog *) {
  outline: none;
}

/* The rest styles what the phone's operating system would draw. */
.preview-dialog,
.preview-notification {
  box-sizing: border-box;
  width: min(360px, 100% - 32px);
  border: 0;
  border-radius: 16px;
  color-scheme: light dark;
  background: light-dark(#fff, #2a2d32);
  color: light-dark(#111827, #f9fafb);
  box-shadow: 0 8px 32px #0005;
  font:
    15px/1.4 Inter_400Regular,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

.preview-dialog {
  padding: 20px;

  &::backdrop {
    background: #0007;
  }

  & h2 {
    margin: 0 0 16px;
    font-size: 17px;
  }

  & p {
    margin: 0;
    white-space: pre-wrap;
  }

  & input,
  & button {
    box-sizing: border-box;
    width: 100%;
    min-height: 48px;
    padding: 0 12px;
    border: 1px solid #8b929c;
    border-radius: 8px;
    background: none;
    color: inherit;
    font: inherit;
  }

  & footer {
    display: flex;
    gap: 12px;
    margin-top: 20px;
  }

  & button:last-child {
    border: 0;
    background: light-dark(#003f75, #7db4e6);
    color: light-dark(#fff, #00213f);
  }
}

.preview-notification {
  position: fixed;
  inset: calc(env(safe-area-inset-top) + 8px) 0 auto;
  z-index: 10000;
  display: grid;
  margin: auto;
  padding: 12px 16px;
  text-align: start;
  cursor: pointer;
}
