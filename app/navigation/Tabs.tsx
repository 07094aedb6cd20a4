import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GuidesScreen } from '@/app/guides/GuidesScreen';
import { HomeScreen } from '@/app/home/HomeScreen';
import { ProfileScreen } from '@/app/profile/ProfileScreen';
import { ShopScreen } from '@/app/shop/ShopScreen';
import { AppText, colors, Icon, targets, tick } from '@/components/ui';
import { useKeptAreasRefresh } from '@/src/defibrillators/useKeptAreasRefresh';
import { useI18n } from '@/src/i18n/I18nProvider';
import { useReminderNotification } from '@/src/reminders/useReminderNotification';

const Tab = createBottomTabNavigator();

function tabOptions(
  label: string,
  icon: 'home' | 'book' | 'bag' | 'person',
): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={24}
        color={focused ? 'primary' : 'icon'}
      />
    ),
    tabBarLabel: ({ focused }) => (
      <AppText variant="tab" color={focused ? 'primary' : 'textSecondary'}>
        {label}
      </AppText>
    ),
  };
}

function BlurredGround(): ReactElement {
  return (
    <BlurView tint="systemChromeMaterialLight" intensity={100} style={StyleSheet.absoluteFill} />
  );
}

export function Tabs(): ReactElement {
  const { t } = useI18n();
  const { bottom } = useSafeAreaInsets();
  useReminderNotification();
  useKeptAreasRefresh();
  return (
    <Tab.Navigator
      screenListeners={{ tabPress: tick }}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: [styles.bar, { height: targets.button + bottom }],
        tabBarBackground: Platform.OS === 'ios' ? BlurredGround : undefined,
      }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={tabOptions(t('home.title'), 'home')}
      />
      <Tab.Screen
        name="Guides"
        component={GuidesScreen}
        options={tabOptions(t('guides.title'), 'book')}
      />
      <Tab.Screen name="Shop" component={ShopScreen} options={tabOptions(t('shop.title'), 'bag')} />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={tabOptions(t('profile.title'), 'person')}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', borderTopColor: colors.hairline },
});
