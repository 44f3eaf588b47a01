import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { BoxIcon, BuildingsIcon, Home2Icon, ScanIcon, ShopIcon } from '../components/icons';
import { PillTabBar } from '../components/PillTabBar';
import { ArticlesScreen } from '../pages/articles/ArticlesScreen';
import { CustomersScreen } from '../pages/customers/CustomersScreen';
import { HomeScreen } from '../pages/home/HomeScreen';
import { MachinesScreen } from '../pages/machines/MachinesScreen';
import type { MainTabParams, ScreenProps } from './params';

const Tab = createBottomTabNavigator<MainTabParams>();

const TAB_ICONS = {
  Home: Home2Icon,
  Customers: BuildingsIcon,
  Machines: ShopIcon,
  Articles: BoxIcon,
};

export function MainTabs({ navigation }: ScreenProps<'Main'>) {
  const scanAction = {
    label: 'Scan',
    icon: ScanIcon,
    onPress: () => navigation.navigate('Scanner'),
  };
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => (
        <PillTabBar {...tabBarProps} icons={TAB_ICONS} action={scanAction} />
      )}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Customers" component={CustomersScreen} />
      <Tab.Screen name="Machines" component={MachinesScreen} />
      <Tab.Screen name="Articles" component={ArticlesScreen} />
    </Tab.Navigator>
  );
}
