import {createFakePushService} from '../createFakePushService';

const BANNER_DURATION_MS = 4000;
const BANNER_STYLE = `
  position: fixed; z-index: 10000; top: 52px; left: 10px; right: 10px; padding: 12px 16px;
  border: 0; border-radius: 20px; background: #f2f3f7; box-shadow: 0 8px 30px #0005;
  color: #111; font: 14px/20px Inter, system-ui; text-align: left; cursor: pointer`;

function showBanner(message) {
  const title = Object.assign(document.createElement('strong'), {
    textContent: message.title,
  });
  const banner = Object.assign(document.createElement('button'), {
    style: BANNER_STYLE,
  });
  banner.append(title, document.createElement('br'), message.body);
  banner.addEventListener('click', () => {
    banner.remove();
    previewPush.pressMessage(message);
  });
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

/** Shows each push as a banner. The buttons beside the phone frame call `emitSamplePush`. */
export const previewPush = createFakePushService({onDisplay: showBanner});

window.emitSamplePush = previewPush.emitSample;
