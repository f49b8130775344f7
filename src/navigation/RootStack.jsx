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

const FIRST_ROUTE_NAMES = {
  signedOut: 'Welcome',
  onboarding: 'Onboarding',
  suspended: 'Suspended',
  member: 'Tabs',
};

/** Registers only the screens that the session's `stage` and role may open. */
export const RootStack = ({
  stage,
  session: { account, hasJustOnboarded },
}) => {
  const screenGroups = listAudiences(stage, account).flatMap(audience =>
    features.map(feature => feature.screens?.[audience]),
  );
  const screens = Object.assign(
    stage === 'member' ? { Tabs } : {},
    ...screenGroups,
  );
  return (
    <Stack.Navigator
      initialRouteName={
        stage === 'member' && hasJustOnboarded
          ? 'Quiz'
          : FIRST_ROUTE_NAMES[stage]
      }
      screenOptions={{ headerShown: false }}
    >
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
};
