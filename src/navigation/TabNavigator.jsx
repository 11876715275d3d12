import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {usePrefetchCalendar} from '../hooks/useCalendar';
import {useUnreadNotificationCount} from '../hooks/useNotifications';
import {usePrefetch} from '../hooks/usePrefetch';
import {usePushRouting} from '../hooks/usePush';
import BusinessScreen from '../screens/business/BusinessScreen';
import CalendarScreen from '../screens/calendar/CalendarScreen';
import MailListScreen from '../screens/mail/MailListScreen';
import NotificationsScreen from '../screens/notifications/NotificationsScreen';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();

function renderTabBar(props) {
  return <TabBar {...props} />;
}

export default function TabNavigator() {
  const {t} = useTranslation();
  const unreadCount = useUnreadNotificationCount();
  usePrefetch();
  usePrefetchCalendar();
  usePushRouting();

  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tabs.Screen
        name="Mail"
        component={MailListScreen}
        options={{title: t('app.tabs.mail'), tabBarIconName: 'email'}}
      />
      <Tabs.Screen
        name="Calendar"
        component={CalendarScreen}
        options={{title: t('calendar.title'), tabBarIconName: 'calendar-blank'}}
      />
      <Tabs.Screen
        name="Notifications"
        component={NotificationsScreen}
        options={{
          title: t('app.tabs.notifications'),
          tabBarIconName: 'bell',
          tabBarBadge: unreadCount,
        }}
      />
      <Tabs.Screen
        name="Business"
        component={BusinessScreen}
        options={{title: t('app.tabs.business'), tabBarIconName: 'storefront'}}
      />
    </Tabs.Navigator>
  );
}
