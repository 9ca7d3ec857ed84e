import type { AccessibilityProps } from 'react-native';

/** Presents a view that is operated by a gesture to screen readers as a button. */
export function getGestureButtonProps(label: string, onActivate: () => void): AccessibilityProps {
  return {
    accessible: true,
    role: 'button',
    'aria-label': label,
    accessibilityActions: [{ name: 'activate', label }],
    onAccessibilityAction: onActivate,
    // VoiceOver's double tap arrives here and not as the `activate` action.
    onAccessibilityTap: onActivate,
  };
}
