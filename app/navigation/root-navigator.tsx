import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo, type ReactNode } from 'react';
import { AlertHost } from '@/components/alert-host';
import { useTheme } from '@/hooks/use-theme';
import { navigationRef, stackOf } from '@/lib/navigation';
import { useSession } from '@/lib/session';
import Code from '@/screens/auth/code';
import Phone from '@/screens/auth/phone';
import ProfileSetup from '@/screens/auth/profile-setup';
import { fetchLaterScreens, later } from './later';
import { linking } from './linking';
import { Scene } from './scene';
import { RootStack } from './stack-navigator';
import { Tabs } from './tabs';

const { Navigator, Group, Screen } = RootStack;
const MechanicRuntime = later('mechanic-runtime');

export function RootNavigator(): ReactNode {
  const theme = useTheme();
  const status = useSession((session) => session.status);
  const role = useSession(({ profile }) => profile?.role);
  useEffect(fetchLaterScreens, []);

  const navigationTheme = useMemo(() => {
    const base = theme.dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: theme.colors.background } };
  }, [theme]);

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <Navigator screenLayout={({ children }) => <Scene>{children}</Scene>}>
        {status === 'signed_out' && (
          <>
            <Screen name="phone" component={Phone} />
            <Screen name="code" component={Code} />
          </>
        )}
        {status === 'needs_profile' && <Screen name="profile-setup" component={ProfileSetup} />}
        {role && (
          <Group navigationKey={role}>
            <Screen name="tabs">{() => <Tabs role={role} />}</Screen>
            {stackOf[role].map((name) => (
              <Screen
                key={name}
                name={name}
                component={later(name)}
                getId={({ params }) => JSON.stringify(params)}
              />
            ))}
          </Group>
        )}
      </Navigator>
      {role && <AlertHost />}
      {role === 'mechanic' && <MechanicRuntime />}
    </NavigationContainer>
  );
}
