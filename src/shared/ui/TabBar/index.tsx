import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { joinClasses } from '../lib/joinClasses';
import { ScalePressable } from '../ScalePressable';
import { Text } from '../Text';

/** The icons that have both a filled and an outline form. */
type FilledIconName<Name = IconName> = Name extends `${infer Filled extends IconName}-outline`
  ? Filled
  : never;

interface TabBarProps extends BottomTabBarProps {
  /** The icon of each route, by route name. */
  icons: Record<string, FilledIconName>;
}

/** The `tabBar` of the tab navigator. It shows each screen's `title`. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
  icons,
}: TabBarProps): ReactElement {
  return (
    <View
      role="tablist"
      className="flex-row border-t border-line bg-background"
      style={{ paddingBottom: insets.bottom }}>
      {state.routes.map((route, index) => {
        const title = descriptors[route.key]?.options.title;
        const icon = icons[route.name];
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'muted';

        const selectTab = (): void => {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
        };

        return (
          <ScalePressable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={isSelected}

            onPress={selectTab}
            className="min-w-[22%] grow items-center gap-0.5 py-2">
            <View
              className={joinClasses(
                'h-8 w-14 items-center justify-center rounded-card',
                isSelected ? 'bg-accent-soft' : 'bg-background'
              )}>
              {icon && <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />}
            </View>
            <Text size="caption" color={color} align="center" maxFontSizeMultiplier={1.1}>
              {title}
            </Text>
          </ScalePressable>
        );
      })}
    </View>
  );
}
