export function createFakeAuthenticationPrompt() {
  return {};
}
