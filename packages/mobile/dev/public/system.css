/* The look of what stands in for the phone's system interface: banners and dialogs. */

:root {
  color-scheme: light dark;
  --surface: light-dark(#ffffff, #2c2c2e);
  --accent: light-dark(#0761e0, #64b0ff);
  --separator: light-dark(#e0e0e5, #48484c);
}

body {
  margin: 0;
  font:
    14px/1.35 -apple-system,
    'Segoe UI',
    Roboto,
    sans-serif;
}

.system-card {
  overflow: hidden;
  border: 0;
  border-radius: 18px;
  background: var(--surface);
  box-shadow: 0 6px 24px #00000040;
}

.system-card button {
  padding: 12px 16px;
  border: 0;
  background: none;
  color: var(--accent);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
