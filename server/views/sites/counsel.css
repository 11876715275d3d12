body {
  --headline-size: clamp(36px, 5.6vw, 80px);
  background: #14203a;
  color: #f4f0e6;
  text-align: center;
  font-family:
    Baskerville, 'Palatino Linotype', Palatino, 'Times New Roman', serif;
}
header {
  border-bottom: 1px solid #d9b96840;
}
h1 {
  max-width: 1000px;
  font-weight: 400;
  line-height: 1.12;
}
h2,
.brand,
.button {
  font-family: system-ui, sans-serif;
  font-size: 13px;
  font-weight: 600;
  letter-spacing: 0.18em;
  text-transform: uppercase;
}
h2::after {
  content: '';
  display: block;
  width: 48px;
  margin: 18px auto 28px;
  border-top: 1px solid;
}
.brand,
.actions {
  justify-content: center;
}
.brand {
  color: #d9b968;
}
.brand img {
  padding: 4px;
  background: #f8f5ee;
}
.hero {
  display: grid;
  place-content: center;
  justify-items: center;
  min-height: min(70vh, 680px);
  padding-top: clamp(24px, 7vw, 110px);
  background: radial-gradient(60% 70% at 50% 30%, #22345c, transparent);
}
.monogram {
  display: grid;
  place-content: center;
  width: 2.3em;
  height: 2.3em;
  margin-bottom: 0.8em;
  border: 1px solid;
  border-radius: 50%;
  outline: 1px solid #d9b96860;
  outline-offset: 5px;
  color: #d9b968;
  font-size: clamp(24px, 3.4vw, 46px);
}
.button {
  border: 1px solid #d9b968;
  background: #d9b968;
  color: #14203a;
}
.button:focus-visible {
  outline-color: #d9b968;
}
.secondary {
  background: none;
  color: #d9b968;
}
.about {
  background: #f8f5ee;
  color: #1d2740;
}
.about h2 {
  color: #7a5c14;
}
.prose {
  margin: auto;
  font-size: clamp(19px, 1.7vw, 23px);
}
.contact,
footer {
  background: #0e172b;
}
.contact h2 {
  color: #d9b968;
}
footer {
  color: #aab3c8;
}
