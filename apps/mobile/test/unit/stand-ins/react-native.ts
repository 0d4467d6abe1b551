export const AppState = { addEventListener: () => ({ remove: () => undefined }) };
