import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {useIsFocused} from '@react-navigation/native';
import {useContext, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Platform,
  View,
  type LayoutChangeEvent,
  type ViewProps,
} from 'react-native';

import {useSnackbarInset} from '../providers/SnackbarProvider';
import {createThemedStyles} from '../styles/createThemedStyles';
import {RADIUS, SPACING} from '../styles/tokens';
import {AppText} from '../ui/AppText';
import {Icon, type IconName} from '../ui/Icon';
import {Touchable} from '../ui/Touchable';
import type {TabParamList} from './routes';

type TabName = keyof TabParamList;

const TABS: Record<
  TabName,
  {labelKey: Lowercase<TabName>; icon: IconName; activeIcon: IconName}
> = {
  Map: {labelKey: 'map', icon: 'map-outline', activeIcon: 'map'},
  Cities: {
    labelKey: 'cities',
    icon: 'city-variant-outline',
    activeIcon: 'city-variant',
  },
  Trips: {
    labelKey: 'trips',
    icon: 'bag-suitcase-outline',
    activeIcon: 'bag-suitcase',
  },
  Stats: {
    labelKey: 'stats',
    icon: 'chart-box-outline',
    activeIcon: 'chart-box',
  },
  Wishlist: {labelKey: 'wishlist', icon: 'heart-outline', activeIcon: 'heart'},
};

/** iOS maps neither `tablist` nor `tab` to a trait, and Android throws on `tabbar`. */
const TAB_BAR_ROLE_PROPS = Platform.select<ViewProps>({
  ios: {accessibilityRole: 'tabbar'},
  default: {role: 'tablist'},
});

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const [height, setHeight] = useState(0);
  useSnackbarInset(useIsFocused() ? height : 0);

  function handleLayout({nativeEvent}: LayoutChangeEvent): void {
    setHeight(nativeEvent.layout.height);
    reportHeight?.(nativeEvent.layout.height);
  }

  return (
    <View
      {...TAB_BAR_ROLE_PROPS}
      // View flattening would mount the tabs beside the bar, outside its role.
      collapsable={false}
      onLayout={handleLayout}
      style={[
        styles.bar,
        {paddingBottom: Math.max(insets.bottom, SPACING.sm)},
      ]}>
      {state.routes.map((route, index) => {
        const {labelKey, icon, activeIcon} = TABS[route.name as TabName];
        const label = t(`tabs.${labelKey}`);
        const isActive = index === state.index;
        const color = isActive ? 'accentText' : 'textMuted';

        function handlePress(): void {
          // `useScrollToTop` listens for this event.
          navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          navigation.navigate(route.name);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={isActive}
            // The label hardly scales, so iOS enlarges it on a long press at accessibility text sizes.
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={handlePress}
            style={styles.tab}>
            <View
              style={[styles.indicator, isActive && styles.activeIndicator]}>
              <Icon name={isActive ? activeIcon : icon} color={color} />
            </View>
            <AppText
              variant="captionStrong"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
              isCentered
              style={styles.label}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {flex: 1, alignItems: 'center', paddingTop: 6},
  indicator: {
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
  },
  activeIndicator: {backgroundColor: colors.accentSoft},
  label: {maxWidth: '100%', fontSize: 11},
}));
