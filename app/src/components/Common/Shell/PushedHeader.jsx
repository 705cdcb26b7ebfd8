import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import layout from '../../../styles/Common/layout.styles';
import styles from '../../../styles/Common/page.styles';
import IconButton from '../IconButton';
import Text from '../Text';

/** Has Android's back button call `onBack`, where one is given, instead of leaving the screen. */
function useHardwareBack(onBack) {
  const navigation = useNavigation();

  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      if (!navigation.isFocused()) return false;
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [navigation, onBack]);
}

export default function PushedHeader({ title, subtitle, action, closes, onBack, dark, wide }) {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const tone = dark ? 'onDark' : 'ink';
  useHardwareBack(onBack);

  return (
    <View style={[styles.header, dark && styles.dark, { paddingTop: top }]}>
      <View style={[!wide && layout.column, layout.row, styles.headerRow]}>
        <View style={styles.headerSide}>
          <IconButton
            icon={closes ? 'close' : 'arrow-left'}
            label={closes ? 'Close' : 'Back'}
            tone={tone}
            onPress={() => (onBack ? onBack() : navigation.goBack())}
          />
        </View>
        <View style={styles.headerTitle}>
          {title ? (
            <Text role="heading" variant="subheading" tone={tone} centred numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
          ) : null}
          {subtitle ? (
            <Text
              variant="caption"
              tone={dark ? 'onDarkSecond' : 'third'}
              centred
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        <View style={[styles.headerSide, styles.headerEnd]}>{action || <View style={styles.noAction} />}</View>
      </View>
    </View>
  );
}
