import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { AppText, Icon } from '../components';
import { RADII, SPACING } from '../constants/theme';
import { createThemedStyles, useServices, useTheme } from '../hooks';
import { TabBarScrim } from './TabBarScrim';
import { TABS } from './tabs';

const BAR_HEIGHT = 64;
const BAR_PADDING = 5;
const INDICATOR_SPRING = { damping: 22, stiffness: 240, mass: 0.7 };
/** iOS has no trait for `tab`, and would announce no control at all. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const NARROW_SCREEN_WIDTH = 360;

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const { BlurSurface } = useServices();
  const { width } = useWindowDimensions();
  const isNarrow = width < NARROW_SCREEN_WIDTH;
  const sideInset = isNarrow ? SPACING.small : SPACING.gutter;
  const bottom = Math.max(insets.bottom, SPACING.gap);
  const tabWidth = (width - 2 * (sideInset + BAR_PADDING)) / TABS.length;
  const activeIndex = state.index;

  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  useEffect(() => reportHeight?.(BAR_HEIGHT + bottom), [reportHeight, bottom]);

  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(activeIndex * tabWidth, INDICATOR_SPRING) }],
  }));

  function selectTab(name: string, index: number) {
    // The active tab's stack listens for this event and returns to its first screen.
    navigation.emit({ type: 'tabPress', target: state.routes[index]?.key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <>
      <TabBarScrim height={bottom + BAR_HEIGHT + SPACING.gap} />
      <View role="tablist" style={[styles.bar, { bottom, left: sideInset, right: sideInset }]}>
        <View style={styles.surface}>
          <BlurSurface style={StyleSheet.absoluteFill} colorScheme={colorScheme} fallbackColor={colors.tabBar} />
        </View>
        <Animated.View style={[styles.indicator, { width: tabWidth }, indicatorStyle]} />
        {TABS.map(({ name, labelKey, icon, activeIcon }, index) => {
          const isActive = index === activeIndex;
          const color = isActive ? 'text' : 'secondaryText';
          return (
            <Pressable
              key={name}
              role={TAB_ROLE}
              aria-selected={isActive}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={t(labelKey)}
              onPress={() => selectTab(name, index)}
              style={({ pressed }) => [styles.tab, pressed && styles.pressedTab]}
            >
              <Icon name={isActive ? activeIcon : icon} size={24} color={color} />
              <AppText
                variant="captionStrong"
                color={color}
                allowFontScaling={false}
                numberOfLines={1}
                style={isNarrow ? styles.narrowLabel : styles.label}
              >
                {t(labelKey)}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    flexDirection: 'row',
    height: BAR_HEIGHT,
    padding: BAR_PADDING,
    borderRadius: RADII.tabBar,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  surface: {
    ...StyleSheet.absoluteFill,
    borderRadius: RADII.tabBar,
    borderWidth: 1,
    borderColor: colors.track,
    overflow: 'hidden',
  },
  indicator: {
    position: 'absolute',
    top: BAR_PADDING,
    bottom: BAR_PADDING,
    left: BAR_PADDING,
    borderRadius: RADII.tabBar - BAR_PADDING,
    backgroundColor: colors.tabIndicator,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 1 },
  pressedTab: { opacity: 0.6 },
  label: { fontSize: 10.5, letterSpacing: -0.1 },
  narrowLabel: { fontSize: 9.5, letterSpacing: -0.2 },
}));
