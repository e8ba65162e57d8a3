export const authenticationPrompt = {};
