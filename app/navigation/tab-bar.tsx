import type { NavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useLargeText } from '@/components/ui/use-large-text';
import { radius, size, space } from '@/constants/tokens';
import { useSay } from '@/hooks/use-say';
import { useTheme } from '@/hooks/use-theme';
import { useUnreadCount } from '@/hooks/use-unread-count';
import type { TabName } from '@/lib/navigation';
import { tabTexts } from './tabs.texts';

const icons: Record<TabName, IconName> = {
  home: 'home',
  history: 'history',
  assistant: 'auto-awesome',
  inbox: 'notifications',
  account: 'person',
  jobs: 'build',
  queue: 'format-list-numbered',
  active: 'near-me',
  calls: 'call',
  team: 'groups',
};

const MOST_SHOWN = 99;

interface TabProps {
  name: TabName;
  selected: boolean;
  unread: number;
  onPress: () => void;
}

function Tab({ name, selected, unread, onPress }: TabProps): ReactNode {
  const say = useSay();
  const { colors } = useTheme();
  // Five large labels need two lines, and icons as well would take too much of the screen.
  const isLarge = useLargeText();
  const label = say(tabTexts[name]);
  const ink = selected ? 'orange' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={unread > 0 ? say(tabTexts.unread, { tab: label, count: unread }) : label}
      onPress={onPress}
      style={isLarge ? [styles.wordTab, selected && { borderColor: colors.brand }] : styles.tab}
    >
      {!isLarge && <Icon name={icons[name]} color={ink} size={24} />}
      <Text variant="caption" bold={selected} color={ink}>
        {label}
      </Text>
      {unread > 0 && (
        <View style={[styles.badge, !isLarge && styles.onIcon, { backgroundColor: colors.brand }]}>
          <Text variant="caption" bold center color="onBrand" allowFontScaling={isLarge}>
            {unread > MOST_SHOWN ? `${MOST_SHOWN}+` : unread}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

interface TabBarProps {
  state: NavigationState;
  navigation: { navigate: (name: string) => void };
}

export function TabBar({ state, navigation }: TabBarProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();
  const unread = useUnreadCount();
  const bar = { backgroundColor: colors.surface, borderColor: colors.border, paddingBottom: insets.bottom };
  return (
    <View role="navigation" style={[styles.bar, bar]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => (
          <Tab
            key={key}
            name={name as TabName}
            selected={index === state.index}
            unread={name === 'inbox' ? unread : 0}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, alignItems: 'center' },
  tabs: { flexDirection: 'row', flexWrap: 'wrap', width: '100%', maxWidth: size.readableWidth },
  // Nearly equal in width until a label needs more.
  tab: {
    flexGrow: 1,
    minWidth: '19%',
    minHeight: size.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  wordTab: {
    flexGrow: 1,
    minWidth: '30%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  badge: { minWidth: 18, paddingHorizontal: space.xs, borderRadius: radius.pill },
  onIcon: { position: 'absolute', top: space.xs, left: '54%' },
});
