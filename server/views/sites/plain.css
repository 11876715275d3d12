body {
  --gutter: clamp(24px, 4vw, 64px);
  --headline-size: clamp(34px, 4.8vw, 72px);
  background: #fff;
  color: #161616;
  font-family: 'Helvetica Neue', Helvetica, Arial, sans-serif;
}
h1 {
  font-weight: 500;
  line-height: 1.08;
  letter-spacing: -0.03em;
}
h2,
footer,
.button {
  font:
    14px/1.9 ui-monospace,
    Menlo,
    Consolas,
    monospace;
}
h2,
footer {
  color: #616161;
}
section,
footer {
  border-top: 1px solid #161616;
}
.brand {
  font-weight: 700;
}
.hero {
  display: grid;
  align-content: end;
  padding-block: clamp(40px, 6vw, 88px);
}
.about,
.contact {
  display: grid;
  gap: 12px 24px;
  align-items: baseline;
  padding-block: clamp(28px, 4vw, 56px);
}
.button {
  gap: 16px;
  border: 1px solid #161616;
  background: #161616;
  color: #fff;
}
.button::after {
  content: '→' / '';
}
.button:focus-visible {
  outline-color: #161616;
}
.secondary {
  background: none;
  color: inherit;
}
.address {
  font-size: clamp(15px, 4.4vw, 24px);
}
@media (min-width: 900px) {
  body {
    display: grid;
    grid-template: 1fr auto / 1fr 3fr;
  }
  header {
    grid-row: span 2;
    padding-top: 48px;
    border-right: 1px solid #161616;
    background: #f4f4f2;
  }
  .brand {
    position: sticky;
    top: 48px;
    flex-direction: column;
    align-items: start;
    font-size: 22px;
  }
  .hero {
    min-height: 56vh;
    border-top: 0;
  }
  .about,
  .contact {
    grid-template-columns: 1fr 4fr;
  }
}
