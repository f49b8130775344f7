import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { features } from '../features';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();

const listAudiences = (stage, account) => [
  stage,
  'everyone',
  ...(account ? ['signedIn'] : []),
  ...(stage === 'member' && account.role === 'editor' ? ['editor'] : []),
];

const getFirstRouteName = (stage, account, screens) => {
  if (stage === 'signedOut') return 'Welcome';
  if (stage === 'onboarding') return 'Onboarding';
  if (stage === 'suspended') return 'Suspended';
  return account.profile.personalityType || !screens.Quiz ? 'Tabs' : 'Quiz';
};

/** Registers only the screens that the session's `stage` and role may open. */
export const RootStack = ({ stage, account }) => {
  const screenGroups = listAudiences(stage, account).flatMap(audience =>
    features.map(feature => feature.screens?.[audience]),
  );
  const screens = Object.assign(
    stage === 'member' ? { Tabs } : {},
    ...screenGroups,
  );
  return (
    <Stack.Navigator
      initialRouteName={getFirstRouteName(stage, account, screens)}
      screenOptions={{ headerShown: false }}
    >
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
};
