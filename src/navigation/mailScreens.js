import ComposeScreen from '../screens/compose/ComposeScreen';
import ContactScreen from '../screens/contact/ContactScreen';
import ConversationScreen from '../screens/conversation/ConversationScreen';
import SearchScreen from '../screens/mail/SearchScreen';
import SenderListScreen from '../screens/spam/SenderListScreen';
import SpamSettingsScreen from '../screens/spam/SpamSettingsScreen';

export default [
  {
    name: 'Conversation',
    component: ConversationScreen,
    getId: ({params}) => params.threadId,
  },
  {name: 'Contact', component: ContactScreen},
  {name: 'Search', component: SearchScreen, options: {animation: 'fade'}},
  {
    name: 'Compose',
    component: ComposeScreen,
    getId: ({params}) => params.draft.id,
    // A modal presentation would cover the toasts on iOS.
    options: {animation: 'slide_from_bottom', animationDuration: 250},
  },
  {name: 'SpamSettings', component: SpamSettingsScreen},
  {name: 'SenderList', component: SenderListScreen},
];
