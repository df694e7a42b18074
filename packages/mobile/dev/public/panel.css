/* The phone's frame and the dev panel. */

body {
  background: light-dark(#f2f2f5, #161618);
}

#root {
  display: flex;
  justify-content: center;
  gap: 32px;
  box-sizing: border-box;
  height: 100vh;
  padding: 16px;
}

.phone {
  position: relative;
  flex: none;
  align-self: center;
  overflow: hidden;
  width: 390px;
  height: min(844px, 100% - 20px);
  border: 10px solid light-dark(#1c1c1e, #48484c);
  border-radius: 32px;
}

.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

.notification-banner {
  position: absolute;
  inset: 8px 8px auto;
  display: grid;
}

.notification-banner .notification-text {
  display: grid;
  color: inherit;
  font-weight: 400;
  text-align: start;
}

.notification-banner button + button {
  border-top: 1px solid var(--separator);
}

.panel {
  display: grid;
  flex: 0 1 760px;
  grid-template-columns: repeat(auto-fit, minmax(300px, 1fr));
  align-content: start;
  gap: 0 12px;
  overflow-y: auto;
}

.panel section {
  display: grid;
  gap: 8px;
  margin-bottom: 12px;
  padding: 14px 16px;
  border-radius: 12px;
  background: var(--surface);
}

.panel :is(h2, p, ul) {
  margin: 0;
  padding: 0;
}

.panel h2 {
  font-size: 15px;
}

.panel ul {
  max-height: 240px;
  overflow-y: auto;
}

.panel li {
  display: grid;
  gap: 4px;
  padding: 8px 0;
  border-top: 1px solid var(--separator);
  overflow-wrap: anywhere;
  white-space: pre-line;
}

.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.panel :is(button, select, input[type='search']) {
  padding: 5px 10px;
  border: 1px solid var(--separator);
  border-radius: 8px;
  background: var(--surface);
  font: inherit;
}

.panel button:enabled {
  color: var(--accent);
  cursor: pointer;
}

.panel .row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}

.panel .row input {
  flex: 1;
}

.panel .hint {
  color: light-dark(#636366, #aeaeb2);
}

/* Unlike dir="auto", this skips an isolated name when it selects the direction. */
span,
strong {
  unicode-bidi: plaintext;
}
