import { isHiddenFromAccessibility } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

/** The platform supplies the role of these host components. */
const NATIVE_CONTROL_TYPES: unknown[] = ['TextInput', 'RCTSwitch', 'AndroidSwitch', 'RNCSlider'];

function isControl({ type, props }: ReactTestInstance): boolean {
  if (typeof type !== 'string' || props.accessible === false) return false;
  // Pressable gives its host view `onClick`, and a pressable Text keeps `onPress`.
  const handlers = [props.onClick, props.onPress, props.onAccessibilityAction];
  return NATIVE_CONTROL_TYPES.includes(type) || handlers.some(Boolean);
}

function getText(node: ReactTestInstance | string): string {
  return typeof node === 'string' ? node : node.children.map(getText).join('');
}

function describeAncestors(element: ReactTestInstance): string {
  const componentNames: string[] = [];
  for (let node = element.parent; node && componentNames.length < 8; node = node.parent) {
    if (typeof node.type === 'function' && node.type.name) componentNames.push(node.type.name);
  }
  return componentNames.join(' < ');
}

function findViolation(control: ReactTestInstance): string | null {
  const { type, props } = control;
  const label = props['aria-label'] ?? props.accessibilityLabel ?? getText(control);
  // An icon is a private-use character, which a screen reader cannot pronounce.
  if (!/[\p{L}\p{N}]/u.test(label)) return `Control has no label: ${describeAncestors(control)}`;
  const hasRole = props.role || props.accessibilityRole || NATIVE_CONTROL_TYPES.includes(type);
  return hasRole ? null : `Control "${label}" has no role: ${describeAncestors(control)}`;
}

/** Describes each control under `root` that a screen reader reaches without a role or a label. */
export function listAccessibilityViolations(root: ReactTestInstance): string[] {
  return root
    .findAll(isControl)
    .filter((control) => !isHiddenFromAccessibility(control))
    .flatMap((control) => findViolation(control) ?? []);
}
