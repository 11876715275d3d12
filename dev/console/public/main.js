/** Each file in `panels/` exports a `title` and `renderPanel(signal)`, which resolves to its elements. */
import {callApi} from './api.js';
import {createButton} from './elements.js';

const {items: panelPaths} = await callApi('/panels');
const panels = await Promise.all(
  panelPaths.map(panelPath => import(`./${panelPath}`)),
);
const tabs = panels.map((panel, index) =>
  createButton(panel.title, () => showPanel(index)),
);
let activeController;

async function showPanel(panelIndex) {
  activeController?.abort();
  activeController = new AbortController();
  const {signal} = activeController;
  tabs.forEach((tab, index) =>
    tab.setAttribute('aria-current', index === panelIndex),
  );

  const elements = await panels[panelIndex].renderPanel(signal);
  if (!signal.aborted) {
    document.querySelector('main').replaceChildren(...elements);
  }
}

document.querySelector('nav').append(...tabs);
await showPanel(0);
