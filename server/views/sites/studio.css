body {
  --headline-size: clamp(40px, 6.6vw, 92px);
  background: #f6efe2;
  color: #2b261f;
}
h1,
h2,
.prose p:first-child {
  font-family: 'Iowan Old Style', Charter, 'Bitstream Charter', Georgia, serif;
}
h1 {
  line-height: 1.04;
  letter-spacing: -0.025em;
}
.brand {
  font-weight: 650;
}
.hero {
  display: grid;
  gap: 40px;
  align-items: center;
  padding-top: 12px;
  padding-bottom: 0;
}
.artwork {
  align-self: end;
  justify-self: end;
  width: 100%;
  max-width: 520px;
}
.button {
  border: 1.5px solid #34513f;
  border-radius: 99px;
  background: #34513f;
  color: #fff;
}
.button:focus-visible {
  outline-color: #34513f;
}
.secondary {
  background: none;
  color: #34513f;
}
.about {
  display: grid;
  gap: 20px 40px;
  background: #fffbf4;
}
.about h2 {
  color: #9c4a24;
  font-size: 24px;
  font-style: italic;
  font-weight: 400;
}
.prose p:first-child {
  font-size: clamp(21px, 2.2vw, 30px);
  line-height: 1.4;
}
.contact,
footer {
  background: #34513f;
  color: #f6efe2;
}
.contact h2 {
  margin-bottom: 16px;
  font-size: clamp(36px, 5vw, 68px);
  line-height: 1.1;
}
@media (min-width: 800px) {
  .hero {
    grid-template-columns: 6fr 5fr;
    min-height: min(72vh, 640px);
  }
  .hero > div {
    padding: 40px 0 80px;
  }
  .about {
    grid-template-columns: 1fr 2fr;
  }
}
