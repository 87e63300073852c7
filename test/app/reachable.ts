import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

// What React Native itself sends to a phone's views. It drops any other name without a word.
const NATIVE_STYLES = jest.requireActual(
  'react-native/Libraries/Components/View/ReactNativeStyleAttributes',
).default;
const WEB_VALUE =
  /\d(px|r?em|v[hw])|calc\(|^(fixed|sticky|grid|block|inherit|NaN|-?Infinity)$/;

function webOnlyStyles({ type, props }) {
  const styles =
    typeof type === 'string'
      ? Object.entries(StyleSheet.flatten(props.style) ?? {})
      : [];
  return styles.filter(
    ([name, value]) => !(name in NATIVE_STYLES) || WEB_VALUE.test(value),
  );
}

/** What can be reached, an open dialog shutting out the rest. Quicker than a query by role. */
export function reachable(
  node = screen.root,
  found = { controls: [], words: [], webOnlyStyles: [], modal: false },
) {
  if (typeof node === 'string') {
    found.words.push(node);
  } else if (node.type === 'Modal') {
    found.controls = [];
    node.children.forEach(child => reachable(child, found));
    found.modal = true;
  } else if (typeof node.type !== 'string' || !node.props['aria-hidden']) {
    if (
      node.type === 'View' &&
      node.props.onClick &&
      node.props.role &&
      !found.modal
    ) {
      found.controls.push(node);
    }
    found.webOnlyStyles.push(...webOnlyStyles(node));
    node.children.forEach(child => reachable(child, found));
  }
  return found;
}
