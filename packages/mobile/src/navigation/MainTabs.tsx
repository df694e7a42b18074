// The tabs of a signed-in user.
import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapIcon from 'lucide-react-native/icons/map';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconGlyph } from '../components/common/Icon';
import { HomeScreen } from '../screens/home/HomeScreen';
import { usePalette } from '../context/AppearanceContext';
import { appendWaitingCount } from '../helpers/approvalText';
import {
  appendUnreadCount,
  formatUnreadCount,
} from '../helpers/chat/unreadCount';
import { useApprovalCount } from '../hooks/approvals/useApprovalCount';
import { ChatsScreen } from '../screens/chat/ChatsScreen';
import { FamilyScreen } from '../screens/circles/FamilyScreen';
import { ErrandsScreen } from '../screens/errands/ErrandsScreen';
import { selectTotalUnreadCount } from '../store/chat/chatSelectors';
import { useAppSelector } from '../store/hooks';
import { typography } from '../theme/tokens';
import { MainTabBar } from './MainTabBar';
import type { TabRouteParams } from './routeParams';

const Tabs = createBottomTabNavigator<TabRouteParams>();
const TAB_BAR_HEIGHT = 58;

function buildTabOptions(
  title: string,
  glyph: IconGlyph
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon glyph={glyph} color={focused ? 'accent' : 'secondaryText'} />
    ),
  };
}

export function MainTabs(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const approvalCount = useApprovalCount();
  const unreadCount = useAppSelector(selectTotalUnreadCount);
  return (
    <Tabs.Navigator
      tabBar={props => <MainTabBar {...props} />}
      screenOptions={{
        headerShown: false,
        // Four labels share one fixed-height row, which larger text would overflow.
        tabBarAllowFontScaling: false,
        tabBarBadgeStyle: { backgroundColor: palette.accentFill },
        tabBarInactiveTintColor: palette.secondaryText,
        tabBarLabelStyle: { fontSize: typography.detail.fontSize },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tabs.Screen
        name="Home"
        component={HomeScreen}
        options={buildTabOptions(t('common.tabs.home'), MapIcon)}
      />
      <Tabs.Screen
        name="Chats"
        component={ChatsScreen}
        options={{
          ...buildTabOptions(t('common.tabs.chats'), MessageCircle),
          tabBarAccessibilityLabel: appendUnreadCount(
            t('common.tabs.chats'),
            unreadCount,
            t
          ),
          tabBarBadge:
            unreadCount > 0 ? formatUnreadCount(unreadCount) : undefined,
        }}
      />
      <Tabs.Screen
        name="Family"
        component={FamilyScreen}
        options={{
          ...buildTabOptions(t('common.tabs.family'), Users),
          tabBarAccessibilityLabel: appendWaitingCount(
            t('common.tabs.family'),
            approvalCount,
            t
          ),
          tabBarBadge: approvalCount > 0 ? approvalCount : undefined,
        }}
      />
      <Tabs.Screen
        name="Errands"
        component={ErrandsScreen}
        options={buildTabOptions(t('common.tabs.errands'), ListChecks)}
      />
    </Tabs.Navigator>
  );
}
