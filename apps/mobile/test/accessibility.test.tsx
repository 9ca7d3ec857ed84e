import { render, screen } from '@testing-library/react-native';
import { Pressable, Switch, Text, TextInput } from 'react-native';
import { listAccessibilityViolations } from './accessibility';

const ICON_GLYPH = '\u{F0156}';

function buildPressable(text: string, props = {}) {
  return (
    <Pressable onPress={jest.fn()} {...props}>
      <Text>{text}</Text>
    </Pressable>
  );
}

it.each([
  { name: 'a pressable without a role', control: buildPressable('Save'), expectedText: 'no role' },
  {
    name: 'an unlabelled icon button',
    control: buildPressable(ICON_GLYPH, { role: 'button' }),
    expectedText: 'no label',
  },
  { name: 'an unlabelled text field', control: <TextInput />, expectedText: 'no label' },
  { name: 'an unlabelled switch', control: <Switch />, expectedText: 'no label' },
])('reports $name', ({ control, expectedText }) => {
  render(control);

  expect(listAccessibilityViolations(screen.UNSAFE_root)).toEqual([
    expect.stringContaining(expectedText),
  ]);
});

it('accepts a button that is named by its text', () => {
  render(buildPressable('Save', { role: 'button' }));

  expect(listAccessibilityViolations(screen.UNSAFE_root)).toEqual([]);
});
