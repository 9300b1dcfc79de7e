import { Platform, type Role, type ViewProps } from 'react-native';

type RoleProps = Pick<ViewProps, 'role' | 'accessibilityRole' | 'collapsable'>;

/**
 * React Native gives these roles no iOS trait, although one exists. It prefers `role` to
 * `accessibilityRole`, so the two are never set together.
 */
const IOS_ROLE_PROPS: Partial<Record<Role, RoleProps>> = {
  searchbox: { accessibilityRole: 'search' },
  // VoiceOver reads a button inside a tab bar as a tab.
  tab: { role: 'button' },
  tablist: { accessibilityRole: 'tabbar' },
};

/** Returns the props that bring `role` to the platform's screen reader. */
export function getRoleProps(role: Role): RoleProps {
  const iosProps = Platform.OS === 'ios' ? IOS_ROLE_PROPS[role] : undefined;
  // A role does not keep a view from being flattened, which would detach a group's children.
  return { ...(iosProps ?? { role }), collapsable: false };
}
