/** The roles of the controls that can be pressed. */
export const CONTROL_ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch'] as const;
