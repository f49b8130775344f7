import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'react-native';
import { DialogHost } from '../components/DialogHost';
import { ToastHost } from '../components/Toast';
import { useColors, useIsDark } from '../constants/theme';
import { features } from '../features';
import { useSessionLifecycle } from '../features/sign-in/store/useSessionLifecycle';
import { initializeI18n } from '../i18n/initializeI18n';
import { getSessionStage, useSession } from '../services/session';
import { MemberServices } from './MemberServices';
import { RootStack } from './RootStack';

initializeI18n(features.map(feature => feature.strings));

export const Root = () => {
  useSessionLifecycle();
  const session = useSession();
  const colors = useColors();
  const isDark = useIsDark();
  if (!session.isRestored) return null;

  const stage = getSessionStage(session);
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <DialogHost>
        {/* The key discards the navigation state when the account or its stage changes. */}
        <NavigationContainer
          key={`${stage}:${session.account?.id}`}
          theme={theme}
          documentTitle={{ enabled: false }}
        >
          <RootStack stage={stage} session={session} />
          {stage === 'member' && <MemberServices />}
        </NavigationContainer>
      </DialogHost>
      <ToastHost />
    </>
  );
};
