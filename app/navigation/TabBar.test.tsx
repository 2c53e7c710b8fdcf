import {screen} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {renderApp} from '../../dev/testing/renderApp';

/** Returns the nearest ancestor of the tabs that view flattening keeps. */
function getNativeParentOfTabs() {
  let ancestor = screen.getByRole('tab', {name: 'Map'}).parent;
  while (ancestor.props.collapsable !== false || isTab(ancestor)) {
    ancestor = ancestor.parent;
  }
  return ancestor;
}

function isTab(element) {
  return element.props.role === 'tab';
}

test("the tabs' native parent has the platform's role for a tab bar", async () => {
  await renderApp();

  const {role, accessibilityRole} = getNativeParentOfTabs().props;

  // Both platforms prefer `role` to `accessibilityRole`.
  expect(role ?? accessibilityRole).toBe(
    Platform.select({ios: 'tabbar', android: 'tablist'}),
  );
});
