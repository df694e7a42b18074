/* The page around the app, its map and its date-time picker. */

* {
  scrollbar-width: none;
}

html,
body,
#root {
  height: 100%;
  overflow: clip;
}

#root {
  display: flex;
}

/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}

/* A phone's multiline input starts at one line and grows with its text. */
textarea {
  field-sizing: content;
}

/* A phone mirrors the alignment of a Text, though not of an input. */
html[dir='rtl'] [style*='text-align: left']:not(input, textarea) {
  text-align: right !important;
}

/* A phone keeps a switch's thumbColor while it is on. */
div:has(+ input[role='switch']:checked) {
  background-color: white !important;
}

.map,
.map.maplibregl-map {
  position: absolute;
  inset: 0;
  isolation: isolate;
}

.map canvas {
  outline: none;
}

.date-time-picker {
  padding: 20px 20px 8px;
  text-align: end;
}

.date-time-picker::backdrop {
  background: #00000066;
}

.date-time-picker label {
  display: grid;
  gap: 12px;
  margin-bottom: 8px;
  font-size: 18px;
  font-weight: 600;
  text-align: start;
}

.date-time-picker input {
  padding: 12px;
  border: 1px solid var(--separator);
  border-radius: 12px;
  font-family: inherit;
  font-size: 16px;
}
