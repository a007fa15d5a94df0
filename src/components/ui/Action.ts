/** The optional button of a banner, a toast or an empty state. */
export type Action = { label: string; onPress: () => void };
