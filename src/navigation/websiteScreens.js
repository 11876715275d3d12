import WebsitePreviewScreen from '../screens/website/WebsitePreviewScreen';
import WebsiteScreen from '../screens/website/WebsiteScreen';

export default [
  {name: 'Website', component: WebsiteScreen},
  {
    name: 'WebsitePreview',
    component: WebsitePreviewScreen,
    options: {animation: 'slide_from_bottom'},
  },
];
