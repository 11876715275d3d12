import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import BusinessScreen from '../screens/business/BusinessScreen';
import MailListScreen from '../screens/mail/MailListScreen';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();

function renderTabBar(props) {
  return <TabBar {...props} />;
}

export default function TabNavigator() {
  const {t} = useTranslation();

  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tabs.Screen
        name="Mail"
        component={MailListScreen}
        options={{title: t('app.tabs.mail'), tabBarIconName: 'email'}}
      />
      <Tabs.Screen
        name="Business"
        component={BusinessScreen}
        options={{title: t('app.tabs.business'), tabBarIconName: 'storefront'}}
      />
    </Tabs.Navigator>
  );
}
