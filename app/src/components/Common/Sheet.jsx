import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Animated, KeyboardAvoidingView, Modal, Platform, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { openSheets } from '../../helpers/Common/toast.helper';
import { isSecondTap } from '../../helpers/Device/doubleTap.helper';
import useReducedMotion from '../../hooks/Common/useReducedMotion';
import layout from '../../styles/Common/layout.styles';
import styles from '../../styles/Common/overlays.styles';
import { space } from '../../theme';
import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';
import Toast from './Toast';

const RISE = 64;
const HANDOVER_MS = 100;

function Panel({ title, onClose, pinned, footer, scroll = true, tall = !scroll, children }) {
  const insets = useSafeAreaInsets();
  const still = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(still ? 0 : RISE));

  useEffect(() => {
    Animated.timing(translateY, { toValue: 0, duration: 180, useNativeDriver: Platform.OS !== 'web' }).start();
    openSheets.set(openSheets.get() + 1);
    return () => openSheets.set(openSheets.get() - 1);
  }, [translateY]);

  const placing = { marginTop: insets.top + space.xxxl, paddingBottom: insets.bottom, transform: [{ translateY }] };
  return (
    <Animated.View style={[layout.column, styles.sheet, tall && styles.tallSheet, placing]}>
      <Row style={styles.sheetHeader}>
        <Text role="heading" aria-level={2} variant="subheading" fill>
          {title}
        </Text>
        <IconButton icon="close" label="Close" onPress={() => onClose()} />
      </Row>
      {pinned ? <View style={styles.sheetBar}>{pinned}</View> : null}
      <View style={tall ? layout.fill : styles.sheetBody}>
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.sheetContent}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
        <Toast />
      </View>
      {footer ? <View style={[styles.sheetBar, styles.sheetFooter]}>{footer}</View> : null}
    </Animated.View>
  );
}

function OpenSheet(panel) {
  // iOS drops a modal that is presented while another is closing, so one that follows another waits.
  const [hasTurn, setHasTurn] = useState(() => Platform.OS !== 'ios' || openSheets.get() === 0);
  // A link can open another screen, which a modal would go on covering.
  const visible = useIsFocused() && hasTurn;
  const close = () => panel.onClose();

  useEffect(() => {
    if (hasTurn) return;
    const wait = setTimeout(setHasTurn, HANDOVER_MS, true);
    return () => clearTimeout(wait);
  }, [hasTurn]);

  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panel.title}
      onRequestClose={close}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.sheetDock}>
        <Panel {...panel} />
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={(event) => isSecondTap(event) || close()}
          style={styles.scrim}
        />
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** A bottom sheet. Its children are mounted only while it is open. */
export default function Sheet({ open = true, ...panel }) {
  return open ? <OpenSheet {...panel} /> : null;
}
