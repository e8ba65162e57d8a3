/** Closes the screens above the tabs and selects the tab `tabName`. */
export function openTab(navigation, tabName, params) {
  navigation.navigate(
    'Main',
    { screen: 'Tabs', params: { screen: tabName, params } },
    { pop: true },
  );
}
