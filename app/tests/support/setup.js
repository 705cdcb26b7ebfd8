import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { timeoutManager } from '@tanstack/react-query';
import { configure, render } from '@testing-library/react-native';
import { View } from 'react-native';

// Each file in device/ stands in for one part of the phone.
for (const file of readdirSync(join(__dirname, 'device'))) require(`./device/${file}`);

// Twice the five seconds between a live screen's polls.
configure({ asyncUtilTimeout: 10_000 });

// React records a stack for each element that it makes, and Jest asks for a hundred frames of each.
Error.stackTraceLimit = 10;

// Each failed poll of `expect(element).toBeNull()` would otherwise print React's whole tree, which takes seconds.
const { root, unmount } = render(<View />);
const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));
Object.getPrototypeOf(root).toJSON = function () {
  return `<${this.type}> ${this.props.accessibilityLabel ?? this.props['aria-label'] ?? textOf(this)}`;
};
unmount();

// A real server answers whenever it likes, so updates cannot all be wrapped in act().
const logError = console.error;
console.error = (message, ...details) =>
  !/not wrapped in act|support act\(/.test(message) && logError(message, ...details);

// The cache's day-long timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});
