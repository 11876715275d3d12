:root {
  color-scheme: light dark;
  --header: #2c3d5b;
  --on-header: #fff;
  --on-header-secondary: #cbd5e8;
  --primary: #2c3d5b;
  --on-primary: #fff;
  --accent: #ffc933;
  --on-accent: #1e2b4f;
  --background: #f4f6fa;
  --surface: #fff;
  --text: #1e2b4f;
  --text-secondary: #5b6a88;
  --border: #e5eaf2;
  --border-strong: #c9d2e3;
  --info: #2560d8;
  --info-background: #e7effe;
  --success: #13754a;
  --success-background: #e1f5ea;
  --warning: #8a5700;
  --warning-background: #fff3d6;
  --danger: #c0302a;
  --danger-background: #fde9e7;
}
@media (prefers-color-scheme: dark) {
  :root {
    --header: #22304d;
    --primary: #c9d8f5;
    --on-primary: #111a2e;
    --background: #0d1424;
    --surface: #172138;
    --text: #eef2fa;
    --text-secondary: #9dabc7;
    --border: #26334f;
    --border-strong: #41527a;
    --info: #8ab4ff;
    --info-background: #1b3160;
    --success: #62d39b;
    --success-background: #133527;
    --warning: #f3c566;
    --warning-background: #3a2e10;
    --danger: #ff8f88;
    --danger-background: #44201f;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
html {
  scroll-padding-bottom: 96px;
}
body {
  background: var(--surface);
  color: var(--text);
  font:
    16px/1.4 -apple-system,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 21px;
  line-height: 1.25;
}
h1 bdi {
  display: inline-block;
}
h2 {
  font-size: 17px;
  font-weight: 600;
  outline: none;
}
.secondary {
  color: var(--text-secondary);
  font-weight: 400;
}
.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.card {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
}
main {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  padding: 12px 16px 0;
}
.host {
  padding: 24px 20px 20px;
  border-radius: 0 0 28px 28px;
  background-color: var(--header);
  color: var(--on-header);
}
.identity {
  display: flex;
  align-items: center;
  gap: 12px;
}
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 52px;
  aspect-ratio: 1;
  border-radius: 50%;
  background: #fde4d3;
  color: #96440e;
  font-size: 18px;
  font-weight: 600;
}
.business {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
  color: var(--on-header-secondary);
  font-size: 14px;
}
.facts {
  display: flex;
  flex-wrap: wrap;
  gap: 0 24px;
  margin: 6px 0 -12px;
  font-size: 15px;
}
.facts p {
  position: relative;
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
}
.time-zone select {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  font-size: 16px;
  opacity: 0;
  cursor: pointer;
}
.time-zone:has(:focus-visible) {
  border-radius: 8px;
  outline: 2px solid var(--accent);
}
@media (min-width: 900px) {
  body {
    display: grid;
    place-items: center;
    min-height: 100vh;
    padding: 24px;
    background: var(--background);
  }
  h1 {
    margin-top: 4px;
    font-size: 26px;
  }
  .card {
    flex-direction: row;
    width: min(1040px, 100%);
    min-height: 600px;
    overflow: hidden;
    border-radius: 28px;
    background: var(--surface);
    box-shadow: 0 12px 40px rgb(30 43 79 / 12%);
  }
  main {
    padding: 28px 32px;
  }
  .host {
    flex: none;
    width: 300px;
    padding: 36px 32px;
    border-radius: 0;
  }
  .identity,
  .facts {
    flex-direction: column;
    align-items: flex-start;
  }
  .avatar {
    width: 72px;
    margin-bottom: 8px;
    font-size: 24px;
  }
  .facts {
    margin-top: 16px;
  }
}
