import {
  mdiCalendarMonth,
  mdiCalendarMonthOutline,
  mdiFolderHeart,
  mdiFolderHeartOutline,
  mdiHome,
  mdiHomeOutline,
  mdiMessageText,
  mdiMessageTextOutline,
  mdiStethoscope,
} from '@mdi/js';
import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useUnreadCount } from '@api/threads';
import { Count, Icon, Text, Touchable } from '@components/ui';
import { buzz } from '@device/haptics';
import { useKeepClear } from '@hooks/useKeepClear';
import { useReducedMotion } from '@hooks/useReducedMotion';
import { COLORS, CORNERS, GAPS, SHADOWS, SIZES } from '@theme';

const ICONS = {
  Home: { idle: mdiHomeOutline, active: mdiHome },
  Doctors: { idle: mdiStethoscope, active: mdiStethoscope },
  Appointments: { idle: mdiCalendarMonthOutline, active: mdiCalendarMonth },
  Inbox: { idle: mdiMessageTextOutline, active: mdiMessageText },
  Record: { idle: mdiFolderHeartOutline, active: mdiFolderHeart },
};

const TabButton = memo(function TabButton({ name, routeKey, navigation, isActive, unread }) {
  const { t } = useTranslation();
  const label = t(`common.tabs.${name}`);
  const color = isActive ? 'deep' : 'soft';

  function open() {
    buzz.tap();
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      label={unread ? t('common.tabs.unread', { label, count: unread }) : label}
      onPress={open}
      style={styles.tab}
    >
      <View>
        <Icon path={ICONS[name][isActive ? 'active' : 'idle']} size={24} color={color} />
        {unread > 0 && <Count count={unread} style={styles.count} />}
      </View>
      <Text variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={1}>
        {label}
      </Text>
    </Touchable>
  );
});

export default function FloatingTabBar({ state, navigation, insets }) {
  const unread = useUnreadCount();
  const isStill = useReducedMotion();
  const width = Math.min(useWindowDimensions().width, SIZES.column) - 2 * GAPS.md;
  const tabWidth = (width - 2 * GAPS.xs) / state.routes.length;
  const position = state.index * tabWidth;
  const [translateX] = useState(() => new Animated.Value(position));

  useEffect(() => {
    if (isStill) translateX.setValue(position);
    else
      Animated.spring(translateX, {
        toValue: position,
        tension: 140,
        friction: 14,
        useNativeDriver: true,
      }).start();
  }, [isStill, position, translateX]);

  return (
    <>
      <View style={[styles.floor, { height: insets.bottom + GAPS.sm + SIZES.tabBar / 2 }]} />
      <View
        ref={useKeepClear()}
        role="tablist"
        style={[styles.bar, { width, bottom: insets.bottom + GAPS.sm }]}
      >
        <Animated.View
          style={[styles.highlight, { width: tabWidth, transform: [{ translateX }] }]}
        />
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name}
            isActive={index === state.index}
            unread={route.name === 'Inbox' ? unread : 0}
            routeKey={route.key}
            navigation={navigation}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Lists scroll behind the bar, and would show again beneath it.
  floor: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: COLORS.page },
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    height: SIZES.tabBar,
    flexDirection: 'row',
    padding: GAPS.xs,
    borderRadius: CORNERS.xl,
    backgroundColor: COLORS.card,
    ...SHADOWS.high,
  },
  highlight: {
    position: 'absolute',
    top: GAPS.xs,
    bottom: GAPS.xs,
    left: GAPS.xs,
    borderRadius: CORNERS.lg,
    backgroundColor: COLORS.tint,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  count: { position: 'absolute', top: -6, left: 14 },
});
