body {
  --headline-size: clamp(44px, 9.4vw, 136px);
  background: #ff6b4a;
  color: #1f1235;
  font-family: ui-rounded, 'Arial Rounded MT Bold', system-ui, sans-serif;
}
h1,
h2 {
  font-weight: 900;
  line-height: 0.98;
  letter-spacing: -0.04em;
}
h2 {
  margin-bottom: 24px;
  font-size: clamp(36px, 6vw, 84px);
}
.brand {
  width: fit-content;
  padding: 10px 20px;
  border-radius: 26px;
  background: #fff;
  font-weight: 800;
}
.hero {
  padding-top: clamp(8px, 5vw, 72px);
  padding-bottom: clamp(40px, 6vw, 88px);
}
.button {
  border: 3px solid #1f1235;
  border-radius: 16px;
  background: #ffd84d;
  box-shadow: 4px 4px 0 #1f1235;
  font-weight: 800;
}
.secondary {
  background: #fff;
}
.tiles {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
}
.tiles i {
  aspect-ratio: 1;
  border-radius: 50%;
  background: #ffd84d;
}
.tiles i:nth-child(3n + 2) {
  border-radius: 100% 0 0;
  background: #1f1235;
}
.tiles i:nth-child(3n) {
  border-radius: 50% 50% 0 0;
  background: #ffc9d6;
}
.tiles i:nth-child(4n) {
  border-radius: 0 100%;
  background: #fff7ef;
}
.about {
  background: #fff7ef;
}
.prose {
  font-size: clamp(19px, 1.9vw, 26px);
  font-weight: 500;
  line-height: 1.45;
}
.contact,
footer {
  background: #4527c7;
  color: #fff;
}
.address {
  color: #ffd84d;
  font-weight: 700;
}
@media (min-width: 700px) {
  .tiles {
    grid-template-columns: repeat(8, 1fr);
  }
}
