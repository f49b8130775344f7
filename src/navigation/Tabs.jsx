import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { features } from '../features';
import { TabBar } from './TabBar';

const TAB_ORDER = ['Discover', 'Guides', 'Chats', 'Deals', 'Profile'];

const Tab = createBottomTabNavigator();

const tabs = TAB_ORDER.map(
  name => features.find(feature => feature.tab?.name === name).tab,
);

const renderTabBar = props => <TabBar {...props} tabs={tabs} />;

export const Tabs = () => (
  <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
    {tabs.map(({ name, component }) => (
      <Tab.Screen key={name} name={name} component={component} />
    ))}
  </Tab.Navigator>
);
