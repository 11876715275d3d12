* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}
body {
  --gutter: max(24px, 5vw, 50vw - 590px);
  --section-space: clamp(56px, 9vw, 128px);
  --headline-scale: 1;
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  font:
    18px/1.6 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
}
.headline-medium {
  --headline-scale: 0.78;
}
.headline-long {
  --headline-scale: 0.58;
}
main {
  display: flex;
  flex: 1;
  flex-direction: column;
}
header,
footer {
  padding: 24px var(--gutter);
}
footer {
  font-size: 14px;
}
section {
  padding: var(--section-space) var(--gutter);
}
h1 {
  font-size: calc(var(--headline-size) * var(--headline-scale));
  text-wrap: balance;
}
a {
  color: inherit;
}
a:focus-visible {
  outline: 3px solid currentColor;
  outline-offset: 3px;
}
.hero {
  flex: 1;
}
.brand {
  display: flex;
  gap: 12px;
  align-items: center;
  line-height: 1.25;
}
.brand img {
  flex: none;
  max-width: 140px;
  height: 44px;
  border-radius: 6px;
  object-fit: contain;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  margin-top: clamp(20px, 3vw, 40px);
}
.button {
  display: inline-flex;
  align-items: center;
  min-height: 48px;
  padding: 8px clamp(18px, 2vw, 30px);
  font-size: 16px;
  font-weight: 600;
  text-decoration: none;
  transition: opacity 0.2s;
}
.button:hover {
  opacity: 0.85;
}
.prose {
  display: grid;
  gap: 1.1em;
  max-width: 38em;
  white-space: pre-line;
}
.address {
  font-size: clamp(15px, 4.4vw, 32px);
  text-decoration-thickness: 1px;
  text-underline-offset: 0.25em;
}
