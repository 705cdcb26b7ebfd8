import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useSyncExternalStore } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { openSheets } from '../../helpers/Common/toast.helper';
import { usePullToRefresh } from '../../hooks/Common/useRefresh';
import layout from '../../styles/Common/layout.styles';
import styles from '../../styles/Common/page.styles';
import NoSignalStrip from './Shell/NoSignalStrip';
import Toast from './Toast';

/** What a tab's page and a pushed page share. Screens use `Page` or `TabPage`. */
export default function PageFrame(props) {
  const { header, pinned, footer, scroll = true, scrollRef, refresh, wide, dark, inTab, offlineNote, children } = props;
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  const underSheet = useSyncExternalStore(openSheets.subscribe, openSheets.get) > 0;
  const pull = usePullToRefresh(refresh);

  const column = !wide && layout.column;
  const homeBar = inTab ? 0 : insets.bottom;
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-homeBar}
      style={[styles.page, dark && styles.dark, sides]}
    >
      {focused && <StatusBar style={dark ? 'light' : 'dark'} />}
      {header}
      {pinned ? <View style={[column, styles.pinned]}>{pinned}</View> : null}
      <View style={layout.fill}>
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            refreshControl={refresh && <RefreshControl {...pull} />}
            contentContainerStyle={[column, styles.content]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[column, layout.fill]}>{children}</View>
        )}
        {focused && !underSheet && <Toast />}
      </View>
      {/* Beneath the content, so that nothing moves under a thumb when the signal comes and goes. */}
      {focused && <NoSignalStrip note={offlineNote} warning={props.warning} />}
      {footer ? (
        <View style={[styles.footer, inTab && styles.tabFooter, dark && styles.dark, { paddingBottom: homeBar }]}>
          <View style={[column, styles.footerContent]}>{footer}</View>
        </View>
      ) : (
        <View style={{ height: homeBar }} />
      )}
    </KeyboardAvoidingView>
  );
}
