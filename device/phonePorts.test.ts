import { settled, startPhone } from '../test/native/startPhone';

test('with no store module in the build, every billing call rejects', async () => {
  const { billing } = startPhone('android');
  const answers = await Promise.allSettled([
    billing.getOfferings(),
    billing.purchase('lifetime'),
    billing.restore(),
    billing.getEntitlement(),
    billing.openManageSubscription(),
  ]);
  expect(answers.filter(answer => answer.status !== 'rejected')).toEqual([]);
});

test('the store module that the build registers is handed in as it is', () => {
  const TruebowBilling = {};
  expect(startPhone('ios', { TruebowBilling }).billing).toBe(TruebowBilling);
});

test('only going to the background and coming back change the foreground', () => {
  const { foreground, setAppState } = startPhone('ios');
  const onChange = jest.fn();
  const unsubscribe = foreground.subscribe(onChange);
  setAppState('inactive');
  expect(foreground.isActive()).toBe(true);
  setAppState('background');
  expect(foreground.isActive()).toBe(false);
  setAppState('active');
  unsubscribe();
  setAppState('background');
  expect(onChange.mock.calls).toEqual([[false], [true]]);
});

test('the screen reader is followed as it is turned on, and spoken to', async () => {
  const { screenReader, reactNative } = startPhone('ios');
  const accessibility = jest.mocked(reactNative.AccessibilityInfo);
  await settled();
  expect(screenReader.isOn()).toBe(false);
  const [[event, tell]] = accessibility.addEventListener.mock.calls;
  expect(event).toBe('screenReaderChanged');
  tell(true);
  expect(screenReader.isOn()).toBe(true);
  screenReader.announce('A, 3 cents sharp');
  expect(accessibility.announceForAccessibility).toHaveBeenCalledWith(
    'A, 3 cents sharp',
  );
});

test('the screen is kept awake and let sleep', () => {
  const { keepAwake, screen } = startPhone('android');
  keepAwake(true);
  expect(screen.keptAwake).toBe(true);
  keepAwake(false);
  expect(screen.keptAwake).toBe(false);
});

test('a preference is null until it is set', async () => {
  const { preferences } = startPhone('ios');
  expect(await preferences.getItem('settings')).toBeNull();
  await preferences.setItem('settings', '{}');
  expect(await preferences.getItem('settings')).toBe('{}');
});

test("the system's text size is followed until unsubscribed", () => {
  const { textSize, reactNative } = startPhone('android');
  const { Dimensions } = reactNative;
  const setScale = (fontScale: number) =>
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  const scales: number[] = [];
  const unsubscribe = textSize.subscribe(() => scales.push(textSize.scale()));
  setScale(1.5);
  unsubscribe();
  setScale(1);
  expect(scales).toEqual([1.5]);
});
