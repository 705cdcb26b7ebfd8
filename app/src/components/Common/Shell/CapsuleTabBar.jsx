import { useEffect, useState } from 'react';
import { Animated, Platform, View } from 'react-native';
import { haptics } from '../../../helpers/Device/touch.helper';
import useReducedMotion from '../../../hooks/Common/useReducedMotion';
import styles, { CAPSULE_INSET } from '../../../styles/Common/tabs.styles';
import { space } from '../../../theme';
import Icon from '../Icon';
import Tappable from '../Tappable';
import Text from '../Text';

function Lozenge({ position, width }) {
  const still = useReducedMotion();
  const [slide] = useState(() => new Animated.Value(position));

  useEffect(() => {
    if (still) return slide.setValue(position);
    Animated.spring(slide, {
      toValue: position,
      speed: 18,
      bounciness: 4,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [position, slide, still]);

  return (
    <Animated.View style={[styles.lozenge, { width, transform: [{ translateX: Animated.multiply(slide, width) }] }]} />
  );
}

export default function CapsuleTabBar({ state, descriptors, navigation, insets }) {
  const [width, setWidth] = useState(0);

  function open(route) {
    haptics.choose();
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View style={[styles.strip, { paddingBottom: Math.max(insets.bottom, space.md) }]}>
      <View role="tablist" style={styles.capsule} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && <Lozenge position={state.index} width={(width - 2 * CAPSULE_INSET) / state.routes.length} />}
        {state.routes.map((route, position) => {
          const current = position === state.index;
          const { icon } = descriptors[route.key].options;
          const tone = current ? 'sky' : 'onDarkSecond';
          return (
            <Tappable
              key={route.key}
              role="tab"
              label={route.name}
              aria-selected={current}
              onPress={() => open(route)}
              style={styles.tab}
            >
              <Icon name={current ? icon : `${icon}-outline`} tone={tone} />
              <Text variant={current ? 'tag' : 'caption'} tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.15}>
                {route.name}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}
