import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Has Android's back button call `onBack`, where one is given, instead of leaving the screen. */
export default function useHardwareBack(onBack) {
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
