import {pressControl} from './actions';

export async function openBusinessItem(name) {
  await pressControl('Business', 'tab');
  await pressControl(name);
}

export async function openSettingsItem(name) {
  await pressControl('Open settings');
  await pressControl(name);
}
