:root {
  color-scheme: light dark;
  --header: light-dark(#2c3d5b, #1b2740);
  --header-field: light-dark(#41547a, #2a3a5c);
  --primary: light-dark(#2c3d5b, #c9d8f5);
  --on-primary: light-dark(#ffffff, #111a2e);
  --background: light-dark(#f4f6fa, #0d1424);
  --surface: light-dark(#ffffff, #172138);
  --surface-muted: light-dark(#ebeff6, #22304d);
  --text: light-dark(#1e2b4f, #eef2fa);
  --text-secondary: light-dark(#5b6a88, #9dabc7);
  --border: light-dark(#e5eaf2, #26334f);
  --danger: light-dark(#c0302a, #ff8f88);
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    14px/1.45 Inter,
    system-ui,
    sans-serif;
}
header {
  padding: 18px 16px 14px;
  border-radius: 0 0 20px 20px;
  background: var(--header);
  color: #ffffff;
}
header p {
  color: #c9d8f5;
}
h1 {
  font-size: 20px;
}
h2 {
  font-size: 16px;
  overflow-wrap: anywhere;
}
nav,
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
nav {
  margin-top: 14px;
}
main,
.stack,
.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}
main {
  padding: 12px 12px 72px;
}
.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}
.hint {
  color: var(--text-secondary);
  overflow-wrap: anywhere;
}
label {
  display: grid;
  gap: 4px;
  color: var(--text-secondary);
  font-size: 13px;
  font-weight: 600;
}
input,
select,
textarea {
  width: 100%;
  padding: 10px 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--background);
  color: var(--text);
  font:
    400 14px Inter,
    system-ui,
    sans-serif;
}
textarea {
  resize: vertical;
}
button,
.file {
  padding: 9px 14px;
  border: 0;
  border-radius: 12px;
  background: var(--surface-muted);
  color: var(--text);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
button:hover {
  filter: brightness(0.96);
}
button:active,
button:disabled {
  opacity: 0.6;
}
button.primary {
  background: var(--primary);
  color: var(--on-primary);
}
nav button {
  padding: 7px 14px;
  border-radius: 17px;
  background: var(--header-field);
  color: #ffffff;
}
nav button[aria-current='true'] {
  background: #ffc933;
  color: #1e2b4f;
}
button.card {
  gap: 2px;
  padding: 12px 16px;
  font-weight: 400;
  text-align: left;
}
button.card > * {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
code {
  font:
    700 18px ui-monospace,
    monospace;
  letter-spacing: 2px;
}
pre {
  overflow-x: auto;
  font-size: 12px;
}
summary {
  color: var(--text-secondary);
  cursor: pointer;
}
iframe {
  width: 100%;
  height: 440px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: #ffffff;
  color-scheme: light;
}
output {
  position: fixed;
  inset: auto 12px 12px;
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--primary);
  color: var(--on-primary);
}
output:empty {
  display: none;
}
output.error {
  background: var(--danger);
}
