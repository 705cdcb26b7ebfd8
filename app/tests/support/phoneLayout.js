import { execFileSync } from 'node:child_process';
import { screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

const textOf = (host) => (typeof host === 'string' ? host : (host.children ?? []).map(textOf).join(''));

function boxOf(host, given) {
  const { type, props } = host;
  const isText = ['Text', 'TextInput'].includes(type);
  // Jest's ScrollView leaves out the styles that the real one gives itself and its content.
  const along = type === 'RCTScrollView' && { flexDirection: props.horizontal ? 'row' : 'column' };
  const scrolling = along && { ...along, flexGrow: 1, flexShrink: 1, overflow: 'scroll' };
  const children = isText
    ? []
    : (host.children ?? []).filter((child) => child.type && child.type !== 'RCTRefreshControl');
  return {
    isText,
    text: textOf(host),
    style: StyleSheet.flatten([given, scrolling, props.style]),
    children: children.map((child) => boxOf(child, along && [along, props.contentContainerStyle])),
  };
}

/** What is on screen and comes out taller on a phone than in a browser, through the old ways that React Native keeps. */
export function overgrownBoxes() {
  const tree = boxOf({ props: {}, children: [screen.toJSON()].flat() });
  const input = JSON.stringify({ tree, fontScale: Dimensions.get('window').fontScale });
  return JSON.parse(execFileSync(process.execPath, [require.resolve('./layOutWithYoga.mjs')], { input }));
}
